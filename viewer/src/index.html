<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no"
    />
    <link id="pdfium-wasm" href="pdfium.wasm" />
    <!-- head -->
  </head>
  <body>
    <canvas id="pages" aria-busy="true"></canvas>
    <div id="measure" hidden>
      <div id="measure-line"></div>
      <div id="measure-start" class="handle"></div>
      <div id="measure-end" class="handle"></div>
      <div id="measure-label" role="status"></div>
      <div id="magnifier" hidden><canvas id="magnifier-canvas"></canvas></div>
    </div>
    <!-- scripts -->
  </body>
</html>
