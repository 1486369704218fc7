/* The app's fields draw their own focus state, as they do on a phone. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

/*
 * On a phone, a covered screen or tab keeps its layout. Under the navigator's `display: none`, a list would
 * measure each row as 0 px high and render all of them.
 */
[style*='display: none']:is([aria-hidden='true'], :has(> [aria-hidden='true'])) {
  display: flex !important;
  visibility: hidden;
}

/* The attribute and the variables are set by fontScale.ts. */
[data-font-scaled] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}
