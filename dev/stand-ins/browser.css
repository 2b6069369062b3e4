/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/*
 * On a phone, a covered screen keeps its size. The browser's stack gives it `display: none`, in which a list measures
 * every row as 0 px high and so draws all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
