/* The app's fields draw their own focus state, as they do on a phone. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}
