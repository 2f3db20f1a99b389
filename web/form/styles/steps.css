html {
  /* Keeps a focused field clear of the sticky footer. */
  scroll-padding: 48px 0 120px;
}

.progress {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
  margin-top: 14px;

  & span {
    height: 4px;
    border-radius: 2px;
    background: var(--header-control);
  }

  & .is-reached {
    background: var(--accent);
  }
}

.step-header {
  padding-bottom: 18px;

  & .header-subtitle {
    overflow: hidden;
    font-size: var(--font-secondary);
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.question .field-label {
  margin-bottom: 8px;
  color: var(--text);
  font-size: 1rem;

  & .secondary-text {
    font-weight: 400;
  }
}

.question .link-button {
  margin-bottom: -12px;
}

.decision-prompt {
  margin: 4px 4px 12px;
  font-size: var(--font-card);
  font-weight: 700;
  line-height: 1.3;
}

.decision-options {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(7.5rem, 1fr));
  gap: 12px;
}

.decision {
  display: grid;
  align-content: start;
  justify-items: center;
  gap: 10px;
  min-height: 128px;
  padding: 20px 8px 16px;
  border: 2px solid transparent;
  border-radius: var(--radius-card);
  background: var(--surface);
  box-shadow: var(--card-shadow);
  font-weight: 700;
  line-height: 1.25;
  text-align: center;

  & .decision-icon {
    width: 52px;
    height: 52px;
  }

  & .icon {
    width: 26px;
    height: 26px;
  }

  :checked + & {
    border-color: var(--decision-color);
    background: var(--decision-background);
    color: var(--decision-color);

    & .decision-icon {
      background: var(--decision-color);
      color: var(--surface);
    }
  }
}

.is-authorized {
  --decision-color: var(--success);
  --decision-background: var(--success-soft);
}

.is-declined {
  --decision-color: var(--danger);
  --decision-background: var(--danger-soft);
}

.decision-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 42px;
  height: 42px;
  border-radius: 50%;
  background: var(--decision-background);
  color: var(--decision-color);

  & .icon {
    stroke-width: 2.4;
  }
}

.decision-summary {
  flex-wrap: wrap;
  justify-content: flex-end;

  & .row-main {
    flex-basis: 6rem;
  }
}

.terms-schedule {
  margin-bottom: 4px;
  font-size: var(--font-secondary);
}

.paper-note {
  margin-top: 10px;
}

.terms-excerpt {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
  overflow: hidden;
}

.consent-note {
  margin: 2px 0 0 40px;
}
