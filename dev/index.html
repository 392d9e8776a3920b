<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <!-- Inline, because Chromium fetches the icon again whenever the address changes, also offline. -->
    <link rel="icon" href="./mark.svg?inline" />
    <title>Bide</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
