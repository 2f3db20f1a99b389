.button-small,
.button-accent,
.button-on-header {
  width: auto;
  min-height: 44px;
  padding: 6px 16px;
  font-size: 0.9375rem;
}

.button-accent {
  background: var(--accent);
  color: var(--on-accent);
}

.button-on-header {
  width: 100%;
  background: var(--header-control);
  color: var(--on-header);
}

form[aria-busy] .button {
  cursor: progress;

  & .icon {
    display: none;
  }

  &::before {
    flex: none;
    width: 20px;
    height: 20px;
    margin-right: 8px;
    border: 2px solid currentColor;
    border-right-color: transparent;
    border-radius: 50%;
    animation: spin 0.8s linear infinite;
    content: '';
  }
}

html:not(.has-clipboard) [data-copy] {
  display: none;
}

/* A confirmation that a redirect reveals through the URL's fragment. */
.shown-on-target {
  scroll-margin-top: 100vh;

  &:not(:target) {
    display: none;
  }
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  scroll-margin-top: 16px;

  & .chip {
    display: flex;
    justify-content: center;
    gap: 8px;
    padding: 6px 20px;
    font-size: 0.9375rem;
    white-space: nowrap;

    &:not([aria-current]) {
      background: var(--primary-soft);
    }

    &:hover {
      border-color: var(--input-border);
    }
  }
}

.tab-count {
  font-weight: 400;
}

/* Makes the nearest positioned ancestor the link's target. */
.covering-link {
  text-decoration: none;

  &::after {
    position: absolute;
    top: 0;
    right: 0;
    bottom: 0;
    left: 0;
    content: '';
  }
}

.answer-bar {
  display: block;
  width: 100%;
  height: 8px;
  border-radius: var(--radius-pill);
  background: var(--surface-muted);
}

.answer-bar-authorized {
  fill: var(--success);
}

.answer-bar-declined {
  fill: var(--danger);
}

.text-success {
  color: var(--success);
}

.text-danger {
  color: var(--danger);
}

.person {
  display: flex;
  align-items: center;
  gap: 12px;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5rem;
  height: 2.5rem;
  border-radius: 50%;
  background: var(--surface-muted);
  font-size: var(--font-caption);
  font-weight: 700;
}

.platform .menu {
  padding-top: 4px;
  padding-bottom: 4px;
}

.menu-item {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 56px;
  font-weight: 600;
  text-align: left;
  text-decoration: none;

  & span {
    flex: 1;
  }

  &:hover,
  &:active {
    opacity: 0.75;
  }
}

@media (max-width: 40rem) {
  .tabs {
    gap: 6px;

    & .chip {
      flex: 1 1 auto;
      padding: 6px 8px;
      font-size: var(--font-secondary);
    }
  }
}

@media (max-width: 23rem) {
  .tabs {
    gap: 4px;

    & .chip {
      padding: 6px 4px;
      font-size: 0.75rem;
    }
  }

  .tab-count {
    display: none;
  }
}
