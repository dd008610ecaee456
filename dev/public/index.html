<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Platea</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: clip;
      }
      body {
        background: #2a2b31;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }
      #phone-frame {
        box-sizing: content-box;
        width: 390px;
        height: min(800px, 100% - 80px);
        margin: auto;
        padding: 24px 0;
        border: 6px solid #000;
        border-radius: 44px;
        background: #0d0e13;
      }
      /* Phones draw no scrollbar gutter and no focus ring around a text field. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* react-native-web ignores `thumbColor` while a switch is on. A `:has()` on the thumb's
         parent would restyle the whole page after each DOM change. */
      div:has(+ input[role='switch']) {
        background-color: #f3f2ef !important;
      }
      /* A browser scrolls hidden overflow to reveal a focused input, which displaces a sheet. */
      div[style*='overflow: hidden'] {
        overflow: clip !important;
      }
      /* A phone keeps covered screens laid out. Without a size, their lists load every page. */
      div[aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* expo-image would otherwise animate that change of visibility on each loading image. */
      [data-expoimage] img {
        transition-property: opacity;
      }
      /* html2canvas finds a text baseline with an inline image, which Tailwind makes a block. */
      body > div > img {
        display: inline !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
