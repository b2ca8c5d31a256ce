/* Gives the browser the behaviour that a phone's native views have. */

input {
  min-width: 0;
  outline: none;
}

#root select {
  border: 0;
  background: inherit;
  font-size: 16px;
}

/* Text wraps inside its parent, however long its words are. */
[dir='auto'] {
  max-width: 100%;
}

/* A covered screen keeps its layout, and so its lists keep their scroll positions. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
