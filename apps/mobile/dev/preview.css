/* A phone draws no focus ring; each field shows its focus with its own border. */
input:focus,
textarea:focus {
  outline: none;
}
