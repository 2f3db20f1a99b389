.copy-header {
  padding-top: 8px;

  & .header-subtitle {
    margin: 8px 0 4px;
    font-size: var(--font-secondary);
  }
}

.copy .card-title,
.prose .card-title {
  margin-bottom: 8px;
}

.is-void {
  text-decoration: line-through;
}

.answers {
  & dt {
    color: var(--text-secondary);
    font-size: var(--font-secondary);
  }

  & dd {
    font-weight: 600;
  }

  & dd + dt {
    margin-top: 10px;
  }
}

.signature {
  margin-bottom: 12px;
  padding: 12px 28px 14px;
  border: 1px solid var(--border);
  border-radius: var(--radius-button);
  background: var(--signature-background);
  color: var(--signature-text);
  font-size: var(--font-caption);
  text-align: center;

  & img {
    height: 96px;
    object-fit: contain;
  }

  & figcaption {
    padding-top: 6px;
    border-top: 1px solid var(--signature-line);
  }
}

.copy-signature .secondary-text {
  margin-bottom: 8px;
}

.facts > .hash {
  display: block;

  & dd {
    font-family: ui-monospace, monospace;
    font-size: var(--font-caption);
    font-weight: 400;
    text-align: left;
    word-break: break-all;
  }
}

.prose {
  & ul {
    padding-left: 20px;
  }

  & li + li,
  & p + p {
    margin-top: 8px;
  }
}
