<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Haulfinch preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./index.css" />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <main class="phone">
      <!-- The app's window. Its script also renders #notifications and #panel. -->
      <iframe title="Phone" src="./phone.html"></iframe>
      <div id="notifications" role="log" aria-label="Notifications"></div>
    </main>
    <aside id="panel" aria-label="Control panel"></aside>
  </body>
</html>
