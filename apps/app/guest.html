<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content">
    <meta name="color-scheme" content="only light">
    <link rel="icon" href="/icon.svg">
    <title>Telemed</title>
    <script defer src="guest.ts"></script>
    <script async src="/warm-up.js"></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: #ffffff;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      #root > p {
        margin: 24px 24px 0;
        font: 22px / 30px system-ui, sans-serif;
        color: #14262b;
      }
      :focus-visible {
        outline: 3px solid #0a6468;
        outline-offset: 2px;
      }
      input:focus-visible {
        outline-offset: -3px;
      }
      h1:focus-visible,
      main:focus-visible {
        outline: none;
      }
      @media (prefers-reduced-motion: reduce) {
        #root * {
          animation: none;
        }
      }
    </style>
  </head>
  <body>
    <div id="root">
      <p>One moment… If nothing appears, open the link on a newer phone or computer.</p>
      <p lang="fr">Un instant… Si rien n’apparaît, ouvrez le lien sur un téléphone ou un ordinateur plus récent.</p>
    </div>
  </body>
</html>
