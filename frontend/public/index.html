<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="apple-touch-icon" href="/icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #fffef5;
      }
      #root {
        display: flex;
      }
      /* Shown until the app has rendered. */
      #root:empty {
        background: url('/icon.png') center / 112px no-repeat;
      }
      /* With no specificity, a control that draws its own focus state can turn this off. */
      :where(:focus-visible) {
        outline: 3px solid #1f6fa8;
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <noscript>Pawcours needs JavaScript. Please turn it on in your browser.</noscript>
    <div id="root"></div>
  </body>
</html>
