/* Labels above their values, which may be long. */
.answers {
  display: grid;
  gap: 14px 24px;

  & dt {
    color: var(--text-secondary);
    font-size: var(--font-secondary);
  }

  & dd {
    font-weight: 600;
  }

  & .content-hash {
    font-family: ui-monospace, monospace;
    font-size: var(--font-caption);
    font-weight: 400;
  }
}

.answers-columns {
  grid-template-columns: repeat(auto-fill, minmax(min(16rem, 100%), 1fr));
}

.signature-image {
  width: 100%;
  height: 150px;
  padding: 16px;
  border: 1px dashed var(--signature-line);
  border-radius: var(--radius-button);
  background: var(--signature-background);
  color: var(--signature-text);
  object-fit: contain;
}

.void-panel summary {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  margin: -8px 0;
  color: var(--danger);
  font-weight: 700;
  list-style: none;
  cursor: pointer;

  &::-webkit-details-marker {
    display: none;
  }

  & + form {
    margin-top: 12px;
  }
}

.comparison li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  padding: 12px 4px;

  &:last-child {
    padding-bottom: 0;
  }

  & a {
    font-weight: 700;
  }

  & p {
    margin-top: 4px;
  }
}
