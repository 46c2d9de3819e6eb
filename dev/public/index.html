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
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
