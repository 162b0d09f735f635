<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#f0f5f6, #07151b);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid light-dark(#0089ab, #6fd0e6);
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <noscript>Area Business richiede JavaScript. Area Business needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
