.platform {
  --content-width: 74rem;
  --card-padding: 16px;

  & > .header {
    padding: 8px 0 24px;
  }

  & .screen-body {
    gap: 16px;
  }

  & .card {
    min-width: 0;
    padding: var(--card-padding);
  }

  & > footer {
    padding-bottom: 16px;
  }
}

.narrow {
  & .page-heading,
  & .screen-body {
    max-width: 32rem;
  }
}

.skip-link {
  position: absolute;
  top: 8px;
  left: 8px;
  z-index: 2;
  padding: 12px 16px;
  border-radius: var(--radius-button);
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 700;
  transform: translateY(-200%);

  &:focus {
    transform: none;
  }
}

.top-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 52px;
}

.top-bar-brand {
  display: flex;
  text-decoration: none;
}

.top-bar-links {
  display: flex;
  gap: 8px;

  & a {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 8px;
    min-width: 44px;
    min-height: 44px;
    padding: 0 12px;
    border-radius: var(--radius-button);
    font-weight: 600;
    text-decoration: none;

    &:hover,
    &:active {
      background: var(--header-control);
    }
  }
}

.page-heading {
  margin-top: 12px;

  & .header-subtitle {
    margin-top: 8px;
  }

  & .badge {
    margin-right: 6px;
  }
}

.back-link {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  max-width: 100%;
  min-height: 44px;
  margin-top: -12px;
  color: var(--on-header-secondary);
  font-weight: 600;
  text-decoration: none;

  & span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  &:hover {
    color: var(--on-header);
  }
}

.heading-row {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  justify-content: space-between;
  gap: 16px 24px;

  & > :first-child {
    flex: 1 1 20rem;
  }
}

.heading-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;

  & > * {
    flex: 1 1 auto;
  }
}

/* A main column beside a narrower one, once both fit. */
.split {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 16px;

  & > :first-child {
    flex: 2 1 28rem;
  }

  & > :nth-child(2) {
    flex: 1 1 18rem;
  }
}

.panel-title {
  font-size: var(--font-card);
}

.card-label {
  color: var(--text-secondary);
  font-size: var(--font-secondary);
  font-weight: 600;
}

@media (max-width: 24rem) {
  /* Visually hidden, so that the links keep their names. */
  .top-bar-links span {
    position: absolute;
    clip-path: inset(50%);
    width: 1px;
    overflow: hidden;
    white-space: nowrap;
  }
}

@media (max-width: 40rem) {
  .platform .header-title {
    font-size: 1.375rem;
  }

  .heading-actions {
    width: 100%;
  }
}

@media (min-width: 48rem) {
  .platform {
    --card-padding: 24px;

    & .container {
      padding-right: 32px;
      padding-left: 32px;
    }

    & .screen-body {
      padding-top: 24px;
    }
  }
}
