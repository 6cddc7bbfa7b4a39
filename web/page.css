@font-face {
  font-family: Inter-Regular;
  src: url('../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../src/assets/fonts/Inter-Bold.ttf');
}

/* Browsers try these small Latin cuts first, and fetch a whole font only for a letter that they lack. */
@font-face {
  font-family: Inter-Regular;
  src: url('@fontsource/inter/files/inter-latin-400-normal.woff2');
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+02C6, U+02DA, U+02DC,
    U+2000-206F, U+20AC, U+2122, U+2212;
}
@font-face {
  font-family: Inter-Bold;
  src: url('@fontsource/inter/files/inter-latin-700-normal.woff2');
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+02C6, U+02DA, U+02DC,
    U+2000-206F, U+20AC, U+2122, U+2212;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}
#root {
  display: flex;
}
[role='heading'] {
  user-select: none;
}
/* Two tones, drawn inside, so that it shows on any colour and in a list that clips its rows. */
:is([tabindex='0'], button):not(input, textarea, [role='none']):focus-visible {
  outline: 2px solid CanvasText;
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px Canvas;
}
[tabindex='-1']:focus-visible {
  outline: none;
}
div:has(> input[type^='date']:focus-visible) {
  outline: 2px solid CanvasText;
}
@media (hover: hover) {
  :is(button, [role='radio'], [role='checkbox'], [role='tab']):not(
      [aria-disabled='true']
    ):hover {
    background-image: linear-gradient(#8882, #8882);
  }
}
