.event-cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(25rem, 100%), 1fr));
  gap: 16px;
  list-style: none;
}

.event-card {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 14px;
  transition: box-shadow 0.1s;

  &:hover,
  &:active {
    box-shadow: 0 0 0 2px var(--input-border);
  }

  & h2 {
    margin-bottom: 2px;
    font-size: var(--font-card);
  }
}

.event-card-heading {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: start;
  gap: 6px 12px;
}

.date-tile {
  display: grid;
  flex: none;
  place-content: center;
  width: 3.25rem;
  height: 3.5rem;
  border-radius: var(--radius-button);
  background: var(--surface-muted);
  color: var(--text-secondary);
  font-size: var(--font-caption);
  font-weight: 700;
  line-height: 1.15;
  text-align: center;
  text-transform: uppercase;

  & strong {
    color: var(--text);
    font-size: 1.375rem;
  }
}

.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;

  &:empty {
    display: none;
  }
}

.tag {
  display: flex;
  align-items: center;
  gap: 6px;
  min-width: 0;
  padding: 4px 12px 4px 8px;
  border-radius: var(--radius-pill);
  background: var(--surface-muted);
  font-size: var(--font-caption);
  font-weight: 600;

  & .icon {
    width: 16px;
    height: 16px;
  }

  & span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.event-card-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 8px 12px;
  margin-top: auto;
  font-size: 0.9375rem;
}

@media (max-width: 23rem) {
  .event-card-heading {
    grid-template-columns: auto minmax(0, 1fr);

    & .date-tile {
      grid-row: span 2;
    }

    & .badge {
      justify-self: start;
    }
  }
}
