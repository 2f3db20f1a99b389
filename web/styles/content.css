.card {
  padding: 16px;
  border-radius: var(--radius-card);
  background: var(--surface);
  box-shadow: var(--card-shadow);
}

.card-title {
  font-size: 1rem;
  font-weight: 600;
}

/* A card's title and its link, whose touch target adds no height. */
.card-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 8px;

  & .link-button {
    margin: -12px 0 -12px 12px;
  }
}

.section-title {
  margin: 4px 4px -4px;
  color: var(--text-secondary);
  font-size: var(--font-secondary);
  font-weight: 700;
}

.secondary-text {
  color: var(--text-secondary);
  font-size: var(--font-secondary);
}

.multiline {
  white-space: pre-wrap;
}

.badge {
  display: inline-block;
  flex: none;
  padding: 3px 10px;
  border-radius: var(--radius-pill);
  background: var(--surface-muted);
  color: var(--text-secondary);
  font-size: var(--font-caption);
  font-weight: 700;
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 42px;
  height: 42px;
  border-radius: var(--radius-input);
  background: var(--surface-muted);
}

.notice {
  display: flex;
  padding: 12px 14px;
  border-radius: var(--radius-button);
  background: var(--primary-soft);
  font-size: var(--font-secondary);

  & > .icon {
    margin-right: 10px;
  }

  & strong {
    display: block;
    font-size: 0.9375rem;
  }

  & .link-button {
    justify-content: flex-start;
    margin: -8px 0 -12px;
    color: inherit;
    font-weight: 700;
  }
}

.tone-success {
  background: var(--success-soft);
  color: var(--success);
}

.tone-danger {
  background: var(--danger-soft);
  color: var(--danger);
}

.tone-warning {
  background: var(--warning-soft);
  color: var(--warning);
}

.list {
  list-style: none;

  & > * + * {
    border-top: 1px solid var(--border);
  }
}

/* Label on the left, value on the right. */
.facts {
  font-size: 0.9375rem;

  & > div {
    display: flex;
    flex-wrap: wrap;
    padding: 6px 0;
  }

  & dt {
    margin-right: 16px;
    color: var(--text-secondary);
  }

  & dd {
    flex: 1 1 7rem;
    font-weight: 600;
    text-align: right;
  }
}

.receipt-number {
  padding-bottom: 14px;
  margin-bottom: 10px;
  border-bottom: 2px dashed var(--border);
  text-align: center;

  & strong {
    display: block;
    font-size: 1.375rem;
    letter-spacing: 0.1em;
    user-select: all;
  }
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 40px 8px 16px;
  text-align: center;

  & h1,
  & h2 {
    font-size: var(--font-bar);
  }

  & p {
    max-width: 22rem;
    color: var(--text-secondary);
  }
}

.empty-state-icon {
  display: grid;
  place-items: center;
  width: 104px;
  height: 104px;
  margin-bottom: 12px;
  border-radius: 50%;
  background: var(--primary-soft);

  & .icon {
    width: 46px;
    height: 46px;
  }
}
