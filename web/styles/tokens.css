:root {
  color-scheme: light dark;

  --background: #f4f6fa;
  --surface: #ffffff;
  --surface-muted: #ebeff6;
  --text: #1e2b4f;
  --text-secondary: #566482;
  --border: #e5eaf2;
  --input-border: #8592ad;
  --primary: #2c3d5b;
  --on-primary: #ffffff;
  --primary-soft: #e0e7f4;
  --header: #2c3d5b;
  --header-control: #41547a;
  --on-header: #ffffff;
  --on-header-secondary: #cdd7ec;
  --accent: #ffd700;
  --on-accent: #1e2b4f;
  --success: #17693f;
  --success-soft: #e1f4e9;
  --danger: #b3261e;
  --danger-soft: #fde9e7;
  --warning: #7a5200;
  --warning-soft: #fff2cc;
  --card-shadow: 0 2px 8px rgba(30, 43, 79, 0.07);

  /* A signature is dark on white in both themes. */
  --signature-background: #ffffff;
  --signature-text: #566482;
  --signature-line: #8592ad;

  --radius-input: 12px;
  --radius-button: 14px;
  --radius-card: 20px;
  --radius-header: 32px;
  --radius-pill: 999px;

  --font-title: 1.75rem;
  --font-bar: 1.25rem;
  --font-card: 1.125rem;
  --font-secondary: 0.875rem;
  --font-caption: 0.8125rem;

  --content-width: 36rem;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #111a2e;
    --surface: #1c2740;
    --surface-muted: #283654;
    --text: #f1f4fa;
    --text-secondary: #a9b5ce;
    --border: #283654;
    --input-border: #6f7fa0;
    --primary: #c9d7f5;
    --on-primary: #111a2e;
    --primary-soft: #283654;
    --header: #22304d;
    --success: #7fdca8;
    --success-soft: #173b2c;
    --danger: #ffb4ab;
    --danger-soft: #4a1f1c;
    --warning: #ffd876;
    --warning-soft: #43350f;
    --card-shadow: none;
  }
}
