<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#C7D2FE" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0B1026" media="(prefers-color-scheme: dark)" />
    <title>Prelude</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #c7d2fe;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b1026;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Prelude needs JavaScript to show your ward’s program.</noscript>
    <div id="root"></div>
  </body>
</html>
