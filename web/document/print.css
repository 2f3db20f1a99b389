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
    & .screen-body {
      grid-template-columns: 1fr 1fr;
      gap: 4mm 10mm;
      padding-top: 4mm;
    }

    & .notice,
    & .copy-text,
    & .copy-signature {
      grid-column: 1 / -1;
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
    padding-top: 4mm;
    border-top: 1px solid var(--border);
    border-radius: 0;
  }

  .copy-text {
    display: block;
    column-gap: 6mm;

    & .card + .card {
      margin-top: 3mm;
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

  /* The server chooses the density: PRINT_DENSITIES in pages/signed_copy.rs. */
  .print-compact .copy-text {
    columns: 2;
    font-size: 8pt;
    line-height: 1.25;
  }

  .print-dense .copy-text {
    columns: 3;
    column-gap: 4mm;
    font-size: 6.5pt;
    line-height: 1.15;
  }

  .print-minimal .copy-text {
    columns: 1;
    font-size: 5.5pt;

    & .multiline {
      white-space: normal;
    }

    & dt,
    & dd {
      display: inline;
      font-weight: 400;
    }
  }
}
