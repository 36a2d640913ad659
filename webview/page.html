<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src file: 'unsafe-inline' 'unsafe-eval'; connect-src file: data:; worker-src blob:; style-src 'unsafe-inline'; img-src data: blob:; font-src data:; form-action 'none'; base-uri 'none'"
    />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Snug</title>
    <!-- inline:style -->
  </head>
  <body>
    <div id="viewport"></div>
    <div id="touch-controls"></div>
    <!-- inline:versionCheck -->
    <!-- inline:archiveWorker -->
    <!-- inline:script -->
  </body>
</html>
