.offline-banner {
  position: sticky;
  top: 0;
  z-index: 3;
}

.offline-banner .notice {
  justify-content: center;
  padding: 8px 16px;
  border-radius: 0;
}

.event-header {
  padding: 8px 0 24px;

  & .badge {
    margin: 12px 0 8px;
    background: var(--header-control);
    color: var(--on-header);
  }

  & .header-subtitle {
    margin-top: 6px;
  }
}

.event-title-long {
  font-size: 1.375rem;
}

.closed-card h2 {
  font-size: var(--font-card);
}

.event-card {
  overflow: hidden;
  padding: 0;
}

.invitation {
  position: relative;
  display: block;
  background: var(--surface-muted);

  /* A tall invitation is cropped to its top; a wide one is shown whole. */
  & img {
    display: block;
    width: 100%;
    min-height: 96px;
    max-height: 240px;
    object-fit: cover;
    object-position: top;
  }

  &:focus-visible {
    outline-offset: -3px;
  }
}

.invitation-label {
  position: absolute;
  right: 10px;
  bottom: 10px;
  display: flex;
  align-items: center;
  padding: 6px 12px 6px 10px;
  border-radius: var(--radius-pill);
  background: var(--header);
  color: var(--on-header);
  font-size: var(--font-caption);
  font-weight: 600;

  & .icon {
    width: 16px;
    height: 16px;
    margin-right: 6px;
  }
}

.event-details {
  padding: 16px;
  list-style: none;

  & .secondary-text {
    display: block;
  }

  & strong {
    font-weight: 600;
  }
}

.receipt-list {
  padding: 0 16px;
}

.receipt-row {
  width: 100%;
  padding: 12px 0;
  text-align: left;

  & .card-title {
    display: block;
  }

  & .badge {
    margin: 4px 4px 0 0;
  }

  &:active {
    opacity: 0.6;
  }
}

/* Appears when the script, which removes it, has not run after a while. */
.script-notice {
  position: absolute;
  visibility: hidden;
  right: 16px;
  bottom: calc(100% + 8px);
  left: 16px;
  max-width: 34rem;
  margin: 0 auto;
  animation: reveal 0s 5s forwards;
}

@keyframes reveal {
  to {
    visibility: visible;
  }
}

.fixed-screen {
  position: fixed;
  inset: 0;
  z-index: 4;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  background: var(--background);

  & .header {
    padding: 12px 0;
  }
}

.invitation-viewport {
  display: flex;
  flex: 1;
  min-height: 0;
  overflow: auto;

  & img {
    flex: none;
    max-height: 100%;
    margin: auto;
    cursor: zoom-in;
  }

  &.is-zoomed img {
    width: 250%;
    max-width: 1600px;
    max-height: none;
    cursor: zoom-out;
  }
}
