<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Uptower preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws neither focus rings nor permanent scroll bars. */
      :focus {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
    </style>
    <script src="/canvaskit.js"></script>
    <script>
      // React's development profiler uses console.timeStamp, and hangs the page on the chart's props.
      console.timeStamp = undefined;
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
