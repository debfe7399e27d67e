<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* Break Korean between words, as the phones do. */
      body {
        word-break: keep-all;
      }
      * {
        scrollbar-width: none;
      }
      /* Keep a phone's width in a desktop window. The transform also confines modals. */
      @media (min-width: 600px) {
        html {
          background: #cdcfdc;
        }
        body {
          max-width: 390px;
          margin: 0 auto;
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
