<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Pode Ir</title>
  </head>
  <body>
    <p>Returning to the preview…</p>
    <script>
      // Stands in for the podeir://auth redirect; dev/platform/socialLogin.js closes this window.
      new BroadcastChannel('podeIrPreview.oauth').postMessage(location.href);
    </script>
  </body>
</html>
