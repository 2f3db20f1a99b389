{#- Mail clients support only tables and inline styles; the style sheet adds the dark theme. -#}
<!doctype html>
<html lang="{{ locale }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="format-detection" content="telephone=no">
<title>{{ heading }}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: #111A2E !important; }
  .header { background: #22304D !important; }
  .card { background: #1C2740 !important; }
  .code { background: #283654 !important; }
  .text { color: #F1F4FA !important; }
  .secondary { color: #A9B5CE !important; border-color: #283654 !important; }
}
</style>
</head>
<body class="page" style="margin:0;padding:24px 12px;background:#F4F6FA">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;font-family:system-ui,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
  <tr>
    <td class="header" style="padding:24px;background:#2C3D5B;border-radius:20px 20px 0 0">
      <table role="presentation" cellpadding="0" cellspacing="0">
        <tr>
          <td aria-hidden="true" width="40" height="40" align="center" style="background:#FFD700;border-radius:12px;color:#1E2B4F;font-size:22px;font-weight:700">&#10003;</td>
          <td style="padding-left:12px;color:#FFFFFF;font-size:22px;font-weight:700">Pode Ir</td>
        </tr>
      </table>
    </td>
  </tr>
  <tr>
    <td class="card" style="padding:28px 24px 24px;background:#FFFFFF;border-radius:0 0 20px 20px">
      <h1 class="text" style="margin:0 0 8px;color:#1E2B4F;font-size:22px;line-height:28px">{{ heading }}</h1>
      <p class="secondary" style="margin:0 0 20px;color:#566482;font-size:16px;line-height:24px">{{ instruction }}</p>
      <p class="code text" style="margin:0 0 20px;padding:20px 0 20px 8px;background:#EBEFF6;border-radius:14px;color:#1E2B4F;font-size:36px;font-weight:700;letter-spacing:8px;line-height:40px;text-align:center">{{ code }}</p>
      <p class="text" style="margin:0 0 20px;color:#1E2B4F;font-size:16px;line-height:24px">{{ validity }}</p>
      <p class="secondary" style="margin:0;padding-top:20px;border-top:1px solid #E5EAF2;color:#566482;font-size:14px;line-height:20px">{{ not_requested }}</p>
    </td>
  </tr>
  <tr>
    <td class="secondary" align="center" style="padding:16px;color:#566482;font-size:13px;line-height:18px">Pode Ir · {{ tagline }}</td>
  </tr>
</table>
</body>
</html>
