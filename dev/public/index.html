<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Niblick</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #06150f;
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: clip;
      }
      @media (min-width: 600px) and (min-height: 720px) {
        body {
          display: grid;
          align-items: center;
        }
        #root {
          width: 390px;
          height: min(844px, 100vh - 32px);
          border-radius: 28px;
          outline: 6px solid #26362d;
        }
      }

      /* A phone's multiline input grows with its text and has no focus ring. */
      textarea {
        field-sizing: content;
        outline: none;
      }
      input:focus-visible {
        outline-color: #3e9b63;
      }
      * {
        scrollbar-width: none;
      }

      /* The stand-in for the system share sheet. */
      dialog {
        padding: 0;
        border: 0;
        border-radius: 16px;
        font:
          14px system-ui,
          sans-serif;
      }
      dialog::backdrop {
        background: #000a;
      }
      dialog header {
        position: sticky;
        top: 0;
        left: 0;
        display: flex;
        align-items: center;
        justify-content: space-between;
        gap: 16px;
        padding: 10px 16px;
        color: #fff;
        background: #093d28;
      }
      dialog button {
        min-height: 44px;
        padding: 0 16px;
        border: 0;
        border-radius: 22px;
        font: inherit;
        background: #ddeedf;
      }
      dialog pre {
        margin: 16px;
        font: inherit;
        white-space: pre-wrap;
      }
      dialog img {
        display: block;
        width: 390px;
        max-width: 100%;
      }
      dialog iframe {
        display: block;
        width: 720px;
        height: 75vh;
        margin: 16px;
        border: 0;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
