<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#fbf8f8" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1c1b1b" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <!-- The server gives the guide its own name throughout, and adds a link's preview to the title. -->
    <meta name="application-name" content="Winery Guide" />
    <meta name="apple-mobile-web-app-title" content="Winery Guide" />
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
      #loading {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        padding: 24px;
        color: #5d1d2e;
        font:
          16px system-ui,
          sans-serif;
        text-align: center;
        overflow-wrap: anywhere;
      }
      #loading h1 {
        margin: 0;
        font:
          600 30px Georgia,
          serif;
      }
      #root:not(:empty) + #loading {
        display: none;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #1c1b1b;
        }
        #loading {
          color: #d4899b;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="loading">
      <h1>Winery Guide</h1>
      <p>Opening the guide…</p>
      <noscript>It needs JavaScript.</noscript>
    </div>
  </body>
</html>
