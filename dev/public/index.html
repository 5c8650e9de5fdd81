<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #fbf3ea;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #000;
        }
      }
    </style>
  </head>
  <body>
    <script>
      // Stands in for the splash: until the app paints, the page keeps the colour it last had.
      document.body.style.backgroundColor = localStorage.pageColor ?? '';
      addEventListener('pagehide', () => {
        localStorage.pageColor = document.body.style.backgroundColor;
      });
    </script>
    <div id="root"></div>
  </body>
</html>
