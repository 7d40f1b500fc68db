<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F9F9F9" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121212" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="icon" href="/app/favicon.png" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-color: #8888 transparent;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
