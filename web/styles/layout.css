/* Spacing uses grid gaps and margins: flex gaps need Chrome 84. */

.screen {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  min-height: 100dvh;
}

.container {
  width: 100%;
  max-width: var(--content-width);
  margin: 0 auto;
  padding-right: 16px;
  padding-left: 16px;
}

.stack,
.screen-body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
}

.stack-loose {
  gap: 16px;
}

.screen-body {
  flex: 1;
  padding-top: 16px;
  padding-bottom: 24px;
}

.screen-footer {
  position: sticky;
  bottom: 0;
  z-index: 1;
  padding: 12px 0;
  padding-bottom: calc(12px + env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--surface);
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8.5rem, 1fr));
  gap: 10px;
}

.row {
  display: flex;
  align-items: center;

  & > :not([hidden]) ~ * {
    margin-left: 12px;
  }
}

.row-main {
  flex: 1;
  min-width: 0;
}

.header {
  padding: 16px 0 20px;
  border-radius: 0 0 var(--radius-header) var(--radius-header);
  background: var(--header) url('../images/header-pattern.svg') center top;
  color: var(--on-header);

  & :focus-visible {
    outline-color: var(--accent);
  }
}

.header-title {
  font-size: var(--font-title);
}

.header-bar-title {
  font-size: var(--font-bar);
}

.header-subtitle {
  color: var(--on-header-secondary);
}

.header-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: var(--radius-button);
  background: var(--header-control);

  &:active {
    opacity: 0.7;
  }
}

.brand {
  display: inline-flex;
  flex: none;
  align-items: center;
  min-height: 44px;
  font-size: var(--font-card);
  font-weight: 700;
  text-decoration: none;

  & img {
    margin-right: 10px;
  }
}

.page-links {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;

  & > .link-button {
    flex-shrink: 1;
    margin: 0 12px;
  }
}
