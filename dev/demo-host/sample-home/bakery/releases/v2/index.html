<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>Harbor Bakery</title>
    <link rel="stylesheet" href="/assets/site.css">
  </head>
  <body>
    <h1>Harbor Bakery</h1>
    <p>Sourdough, rye and cardamom buns, from 7 every morning.</p>
  </body>
</html>
