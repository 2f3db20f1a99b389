.home {
  --content-width: 66rem;

  & > .header {
    padding-bottom: 64px;
  }

  & .screen-body {
    margin-top: -56px;
  }
}

.hero {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 32px;
  padding-top: 8px;

  & h1 {
    max-width: 36rem;
    font-size: clamp(1.875rem, 5vw, 3.25rem);
    letter-spacing: -0.02em;
    line-height: 1.1;
    text-wrap: balance;
  }

  & .header-subtitle {
    max-width: 34rem;
    margin-top: 16px;
    font-size: clamp(1rem, 2vw, 1.1875rem);
    line-height: 1.5;
  }
}

/* A signed slip. Paper is white in both themes. */
.hero-illustration {
  display: none;
  flex: 0 0 34%;
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;

  & .slip-shadow {
    fill: var(--header-control);
  }

  & .slip-paper {
    fill: var(--signature-background);
  }

  & .slip-heading {
    stroke: var(--on-accent);
    stroke-width: 11;
  }

  & .slip-text {
    stroke: var(--on-header-secondary);
    stroke-width: 7;
  }

  & .slip-choice {
    fill: var(--accent);
    fill-opacity: 0.3;
  }

  & .slip-answer {
    stroke: var(--on-accent);
    stroke-width: 4;
  }

  & .slip-signature {
    stroke: var(--on-accent);
    stroke-width: 2.5;
  }

  & .slip-rule {
    stroke: var(--signature-line);
    stroke-dasharray: 3 5;
  }
}

.entry-cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(20rem, 100%), 1fr));
  gap: 16px 24px;

  & h2 {
    margin-bottom: 4px;
    font-size: var(--font-bar);
  }

  & .notice {
    justify-content: center;
    background: none;
    color: var(--text-secondary);
  }

  & .input-code {
    height: 3.125rem;
    padding-top: 0;
    padding-bottom: 0;
  }
}

.home-steps {
  padding: 32px 4px 24px;

  & h2 {
    margin-bottom: 24px;
    font-size: 1.5rem;
  }

  & ol {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(24rem, 100%), 1fr));
    gap: 28px;
    list-style: none;
  }

  & li {
    display: grid;
    grid-template-columns: auto minmax(0, 1fr);
    align-content: start;
    gap: 4px 16px;
  }

  & .icon-tile {
    grid-row: span 2;
    background: var(--accent);
    color: var(--on-accent);
  }

  & h3 {
    font-size: var(--font-card);
  }

  & p {
    color: var(--text-secondary);
    font-size: 0.9375rem;
    line-height: 1.5;
  }
}

@media (min-width: 48rem) {
  .hero-illustration {
    display: block;
  }

  .home > .header {
    padding-bottom: 88px;
  }

  .home .screen-body {
    margin-top: -80px;
  }
}
