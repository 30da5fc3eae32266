<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#120b1e" />
    <title>Stage Sound Cue</title>
    <style>
      html, body, #root { height: 100%; margin: 0; }
      /* A stray swipe must not reload or leave the show, and the booth stays dark while loading. */
      html, body { overflow: hidden; overscroll-behavior: none; background: #120b1e; }
      body { -webkit-user-select: none; user-select: none; -webkit-touch-callout: none; }
      input, textarea { -webkit-user-select: text; user-select: text; }
      #root { display: flex; }
      :focus-visible { outline: 2px solid var(--live); outline-offset: -2px; }
      [tabindex="-1"]:focus-visible { outline: none; }
      :has(> [data-ordered]) { reading-flow: source-order; }
      /* Focus would scroll a box that only hides its overflow, and shift the script from under its touches. */
      #root .overflow-hidden { overflow: clip; }
    </style>
  </head>
  <body>
    <noscript>Stage Sound Cue needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
