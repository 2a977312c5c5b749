<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/apple.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #fbf3e6;
      }
      #root {
        display: flex;
      }
      /* Each view is otherwise a layer of its own, which every tap has to search. */
      [data-listed] div {
        position: static;
        z-index: auto;
      }
      #splash {
        position: fixed;
        inset: 0;
        width: 200px;
        margin: auto;
      }

      /* Each face comes in two files, made by dev/art/webFonts.mjs. */
      @font-face {
        font-family: Fredoka_600SemiBold;
        src: url(/fonts/fredoka-600-whole.woff2);
        font-display: swap;
        unicode-range:
          U+A1-B6, U+B8-D6, U+D8-F6, U+F8-2012, U+2015-2017, U+201A-201B, U+201E-2025, U+2027-2211,
          U+2213-22FF;
      }
      @font-face {
        font-family: Fredoka_600SemiBold;
        src: url(/fonts/fredoka-600-basic.woff2);
        unicode-range:
          U+20-7E, U+A0, U+B7, U+D7, U+F7, U+2013-2014, U+2018-2019, U+201C-201D, U+2026, U+2212;
      }
      @font-face {
        font-family: Nunito_700Bold;
        src: url(/fonts/nunito-700-whole.woff2);
        font-display: swap;
        unicode-range:
          U+A1-B6, U+B8-D6, U+D8-F6, U+F8-2012, U+2015-2017, U+201A-201B, U+201E-2025, U+2027-2211,
          U+2213-22FF;
      }
      @font-face {
        font-family: Nunito_700Bold;
        src: url(/fonts/nunito-700-basic.woff2);
        unicode-range:
          U+20-7E, U+A0, U+B7, U+D7, U+F7, U+2013-2014, U+2018-2019, U+201C-201D, U+2026, U+2212;
      }
      @font-face {
        font-family: Nunito_800ExtraBold;
        src: url(/fonts/nunito-800-whole.woff2);
        font-display: swap;
        unicode-range:
          U+A1-B6, U+B8-D6, U+D8-F6, U+F8-2012, U+2015-2017, U+201A-201B, U+201E-2025, U+2027-2211,
          U+2213-22FF;
      }
      @font-face {
        font-family: Nunito_800ExtraBold;
        src: url(/fonts/nunito-800-basic.woff2);
        unicode-range:
          U+20-7E, U+A0, U+B7, U+D7, U+F7, U+2013-2014, U+2018-2019, U+201C-201D, U+2026, U+2212;
      }
      @font-face {
        font-family: tallyhop-icons;
        src: url(/fonts/icons.woff2);
      }
    </style>
    <script>
      // Started here, the fonts arrive while the app's script does. The app waits for them.
      for (const font of document.fonts) if (font.display !== 'swap') font.load().catch(() => {});
    </script>
  </head>
  <body>
    <noscript>Tallyhop needs JavaScript. Turn it on in this browser’s settings.</noscript>
    <img id="splash" src="/icons/loading.svg" alt="Loading Tallyhop" />
    <div id="root"></div>
  </body>
</html>
