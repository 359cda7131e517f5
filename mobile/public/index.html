<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="Rent things from your neighbours, from an hour to a month."
    />
    <title>Nearlend</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0a0a0a;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #8886 transparent;
      }
      :focus-visible {
        outline: 2px solid #6366f1;
        outline-offset: -2px;
      }
      /* A text box shows its focus on its own border. */
      input:focus-visible,
      textarea:focus-visible {
        outline: 0;
      }
      .leaflet-bar a {
        width: 44px !important;
        height: 44px !important;
        line-height: 44px !important;
      }
    </style>
  </head>
  <body>
    <noscript>Nearlend needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
