@page {
  size: A4;
  margin: 12mm 14mm;
}

@media print {
  :root {
    color-scheme: light;
    --background: #ffffff;
    --header: #ffffff;
    --on-header: var(--text);
    --on-header-secondary: var(--text-secondary);
    --border: #c5cddd;
    --card-shadow: none;
    --content-width: none;
    font-size: 10pt;
  }

  .screen-only {
    display: none;
  }

  .screen {
    display: block;
    min-height: 0;
  }

  .container {
    padding: 0;
  }

  .header {
    padding: 0 0 3mm;
    border-bottom: 2px solid var(--primary);
    border-radius: 0;
    background: none;

    & .brand {
      float: right;
      min-height: 0;
      margin-left: 8mm;
    }

    & .header-subtitle {
      margin-top: 0;
    }
  }

  .card {
    padding: 0;
  }

  .notice {
    padding: 1.5mm 3mm;
    border: 1.5px solid;

    & strong {
      display: inline;
    }
  }

  .copy {
    /* In a grid, Chromium shrinks the page instead of breaking the columns. */
    & .screen-body {
      display: block;
      padding: 0;

      & > * {
        margin-top: 4mm;
      }
    }

    & .copy-summary,
    & .copy-event {
      float: left;
      width: calc(50% - 5mm);
      margin-bottom: 4mm;
    }

    & .copy-event {
      float: right;
    }

    & .receipt-number {
      display: flex;
      justify-content: space-between;
      margin-bottom: 1.5mm;
      padding: 0;
      border: 0;

      & * {
        font-size: 1rem;
      }
    }

    & .card-title {
      margin-bottom: 1.5mm;
      break-after: avoid;
    }

    & .facts > div {
      padding: 0.5mm 0;
    }

    & .badge {
      padding: 0;
      background: none;
      font-size: 1rem;
    }
  }

  .copy-text,
  .copy-signature {
    clear: both;
    padding-top: 4mm;
    border-top: 1px solid var(--border);
    border-radius: 0;
  }

  .copy-text {
    display: block;
    column-gap: 6mm;
    line-height: 1.3;

    & .card + .card {
      margin-top: 4mm;
    }

    & dt {
      font-size: inherit;
    }

    & dd + dt {
      margin-top: 0.3em;
    }
  }

  .copy-signature {
    display: grid;
    grid-template-columns: 1fr 1fr;
    column-gap: 10mm;
    break-inside: avoid;

    & .card-title {
      grid-column: 1 / -1;
    }

    & .signature {
      grid-row: span 2;
      margin: 0;
      padding: 0;
      border: 0;
    }

    & img {
      height: 22mm;
    }
  }

  /*
   * server/src/pages/print_density.rs selects this for a long text. No type is
   * under 8 pt, so a text that still does not fit continues on another page.
   */
  .print-compact {
    --font-bar: 1.125rem;
    --font-card: 1rem;
    --font-secondary: 1rem;
    --font-caption: 1rem;
    zoom: 0.8;
    line-height: 1.2;

    & .facts,
    & .notice,
    & .notice strong {
      font-size: 1rem;
    }

    & .facts > div {
      padding: 0.25mm 0;
    }

    & .copy-text {
      columns: 2;
      line-height: 1.2;
    }
  }
}
