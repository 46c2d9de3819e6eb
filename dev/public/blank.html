<!doctype html>
<html lang="en">
  <head>
    <!-- Tests open this page to fill storage before the app starts. -->
    <title>Frieze</title>
    <link rel="icon" href="data:,">
  </head>
</html>
