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
