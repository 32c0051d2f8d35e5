<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#0D0D0D" />
    <meta name="description" content="What to train today, what to cook this week, what to buy." />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        background: #0d0d0d;
        color-scheme: dark;
      }
      body {
        margin: 0;
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /*
       * A screen behind another keeps its layout and is skipped. Under the navigator's own
       * display: none, a list measures its rows as flat and draws all of them.
       */
      @supports (content-visibility: hidden) {
        [aria-hidden='true'][style*='display: none'] {
          display: flex !important;
          content-visibility: hidden;
        }
        [aria-hidden='true'] [role='main'] {
          content-visibility: hidden;
        }
      }
      /* White, since a teal border already means "chosen". */
      :focus-visible:not(input, textarea) {
        outline: 2px solid #fff;
      }
      :where(:focus-visible) {
        outline-offset: 1px;
      }
      :is(h1, main):focus-visible {
        outline: none !important;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
