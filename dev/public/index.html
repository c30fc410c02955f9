<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Lotmark</title>
    <style>
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(#f6f7f9, #0f1115);
      }
      #root {
        display: flex;
        height: 100dvh;
      }
      #root > p {
        margin: auto;
        font: 16px system-ui;
      }
      /* expo-camera mirrors a webcam's preview, which makes a label read backwards. */
      video {
        transform: none !important;
      }
    </style>
  </head>
  <body>
    <div id="root"><p>Starting Lotmark…</p></div>
  </body>
</html>
