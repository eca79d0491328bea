<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
    <meta name="color-scheme" content="light dark">
    <link rel="icon" href="/icon.svg">
    <title>Telemed</title>
    <script async src="/warm-up.js"></script>
    <style>
      :root {
        --focus: #0a6468;
        background: #f5f7f7;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --focus: #62cbc6;
          background: #0d1618;
        }
      }
      [data-theme="dark"] {
        --focus: #62cbc6;
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root > p {
        margin: auto;
        font: 600 22px system-ui, sans-serif;
        color: var(--focus);
      }
      :focus-visible {
        outline: 2px solid var(--focus);
        outline-offset: 2px;
      }
      :is(input, textarea):focus-visible {
        outline-offset: -1px;
      }
      [data-ring="inside"]:focus-visible {
        outline-offset: -2px;
      }
      [data-ring="none"]:focus-visible {
        outline: none;
      }
      @media (prefers-reduced-motion: reduce) {
        html body [class] {
          animation: none;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Telemed needs JavaScript. Telemed a besoin de JavaScript.</noscript>
    <div id="root"><p>Telemed…</p></div>
  </body>
</html>
