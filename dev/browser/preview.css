/* A phone draws no outline around a focused text field. */
input,
textarea {
  outline: none;
}
