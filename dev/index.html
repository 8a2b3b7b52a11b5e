<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Hearmark</title>
    <link rel="icon" type="image/svg+xml" href="/icon/icon.svg" />
    <style>
      @font-face {
        font-family: InstrumentSans-Regular;
        src: url('/fonts/InstrumentSans-Regular.ttf');
      }
      @font-face {
        font-family: InstrumentSans-Medium;
        src: url('/fonts/InstrumentSans-Medium.ttf');
        font-weight: 500;
      }
      @font-face {
        font-family: InstrumentSans-SemiBold;
        src: url('/fonts/InstrumentSans-SemiBold.ttf');
        font-weight: 600;
      }
      html {
        display: flex;
        height: 100%;
        background: light-dark(#d5dee6, #05080b);
        -webkit-font-smoothing: antialiased;
      }
      body {
        width: 100%;
        height: 100%;
        margin: auto;
        background: light-dark(#eff3f6, #0c1218);
        /* A Modal is a fixed-position child of the body. Containment confines it to the frame. */
        contain: strict;
      }
      /* A phone draws no focus ring inside a text field. */
      input,
      textarea {
        outline: none;
      }
      /* A phone's multiline field grows with its text. */
      textarea {
        field-sizing: content;
      }
      #root {
        display: flex;
        flex-direction: column;
        height: 100%;
      }
      @media (min-width: 600px) and (min-height: 480px) {
        body {
          width: 390px;
          height: min(844px, 100% - 32px);
          border-radius: 28px;
          box-shadow:
            0 0 0 1px light-dark(#c3ced9, #3b4a5a),
            0 16px 48px #0003;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/main.tsx"></script>
  </body>
</html>
