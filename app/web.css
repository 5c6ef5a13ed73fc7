/* Web only. These colors are `page`, `accent` and `text` of theme/colors.ts. */
html {
  background: #120b07;
  color-scheme: dark;
}

:focus-visible {
  outline-color: #f5a04a;
  outline-offset: 2px;
}

/* The browser's autofill tint would cover a field's own background. */
input:autofill {
  background-clip: text;
  -webkit-text-fill-color: #ffffff;
}

/* A covered stack screen keeps its layout, as on a phone. Under `display: none`, a virtualized list
   measures its rows as 0 high, mounts all of them and loses its scroll position. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
