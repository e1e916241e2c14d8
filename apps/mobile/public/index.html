<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="Tasting rooms near you, which are open, and a day on a wine trail." />
    <title>Winery Guide</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #fbf8f8;
      }
      #root {
        display: flex;
        flex: 1;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #1c1b1b;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Winery Guide needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
