<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <title>Frieze</title>
    <link rel="icon" href="data:,">
    <style>
      html,
      body {
        height: 100%;
        overflow: clip;
      }
      body {
        display: flex;
        margin: 0;
        background: #111;
        user-select: none;
      }
      #root {
        display: flex;
        flex: 1;
        min-width: 0;
      }
      #root * {
        scrollbar-width: none;
      }
      /* A phone never scrolls a clipped view to reveal a focused control. */
      #root [style*="overflow: hidden"] {
        /* biome-ignore lint/complexity/noImportantStyles: it overrides an inline style. */
        overflow: clip !important;
      }
      #keyboard {
        position: fixed;
        inset: auto 0 0;
        /* Without a GPU, Chromium blanks the wrong part of a canvas under an opaque element. */
        background: #55555afe;
        pointer-events: none;
      }
      aside {
        position: relative;
        z-index: 1;
        display: flex;
        flex-direction: column;
        gap: 14px;
        width: 240px;
        padding: 20px;
        overflow-y: auto;
        border-left: 1px solid #333;
        background: #1e1e20;
        color: #eee;
        color-scheme: dark;
        font:
          13px Roboto,
          sans-serif;
      }
      aside label {
        display: grid;
        gap: 6px;
      }
      aside :is(select, button) {
        padding: 6px;
        background: #444448;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
