<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Lintel</title>
    <link rel="icon" href="/static/logo.svg" />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url(/static/fonts/Inter-Regular.ttf);
      }
      @font-face {
        font-family: Inter-Medium;
        src: url(/static/fonts/Inter-Medium.ttf);
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/static/fonts/Inter-SemiBold.ttf);
      }
      @font-face {
        font-family: Inter-Bold;
        src: url(/static/fonts/Inter-Bold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #0b0d13;
      }
      #root {
        display: flex;
      }
      /*
       * A covered screen or tab keeps its layout and takes no focus, as on a phone.
       * With display: none, a list would measure its rows as 0 high and mount them all.
       */
      #root [aria-hidden='true'][style*='display: none'],
      #root [style*='z-index: -1'] {
        display: flex !important;
        visibility: hidden;
      }
      /* Yoga defaults flex-shrink to 0, and CSS to 1. */
      svg {
        flex-shrink: 0;
      }
      #loading {
        margin: auto;
        color: #aab2c2;
        font: 15px Inter-Regular;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <div id="loading">
        <img src="/static/logo.svg" width="96" alt="" />
        <p>Building the preview. The first build takes about a minute.</p>
      </div>
    </div>
    <!-- A module, because the browser build of zustand uses import.meta. -->
    <script
      type="module"
      async
      src="/dev/index.bundle?platform=web&dev=true"
    ></script>
  </body>
</html>
