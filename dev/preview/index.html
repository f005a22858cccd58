<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Beepmark</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="./preview.css">
  </head>
  <body>
    <div id="app"></div>
    <div id="system-overlay"></div>
    <p id="tab-conflict" role="alert" hidden>Beepmark is open in another tab. Close that tab to continue here.</p>
    <aside id="dev-panel" aria-label="Dev panel" popover="manual"></aside>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>
