<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <!-- It reaches no server: whatever is remote comes through the app. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self' blob: data:; script-src 'self' 'wasm-unsafe-eval'; worker-src 'self' blob:; style-src 'self' 'unsafe-inline'; object-src 'none'; frame-src 'none'; base-uri 'none'; form-action 'none'"
    />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <style>
      body {
        position: fixed;
        inset: 0;
        margin: 0;
        user-select: none;
      }
    </style>
  </head>
  <body>
    <script type="module" src="./scene.ts"></script>
  </body>
</html>
