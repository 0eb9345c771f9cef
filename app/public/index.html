<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F6F1E7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#171412" media="(prefers-color-scheme: dark)" />
    <title>Rollbook</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f6f1e7;
      }
      #root {
        display: flex;
      }
      :where([tabindex]:focus-visible, input:focus-visible) {
        outline: 2px solid CanvasText;
      }
      h1[tabindex]:focus {
        outline: none;
      }
      @media (prefers-reduced-motion: reduce) {
        :is(#root, [aria-modal]) * {
          animation: none;
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #171412;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Rollbook needs JavaScript. Switch it on for this site and reload.</noscript>
    <div id="root"></div>
  </body>
</html>
