<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="mobile-web-app-capable" content="yes" />
    <title>Card Show</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #f5f7fb;
      }
      #root {
        display: flex;
        padding: 0 env(safe-area-inset-right) 0 env(safe-area-inset-left);
      }
      #loading {
        margin: auto;
        padding: 20px;
        color: #172033;
        font:
          1.125rem system-ui,
          sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <p id="loading" role="status">
        Loading Card Show…<noscript><br />It needs JavaScript to be turned on.</noscript>
      </p>
    </div>
  </body>
</html>
