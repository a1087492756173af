<!doctype html>
<html lang="en-NZ">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Godwit preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Phones draw neither scroll bar tracks nor a focus ring around text fields. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* A phone keeps the layout of a covered screen. Without one, a list measures each row as
         zero points high, mounts them all and loses its scroll position. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* A browser scrolls a clipping container to a focused field, which displaces an opening sheet. */
      [role='dialog'] > div {
        overflow: clip !important;
      }
      [data-time]::before {
        content: attr(data-time);
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script src="/dev/browser/index.bundle?platform=web&lazy=false"></script>
  </body>
</html>
