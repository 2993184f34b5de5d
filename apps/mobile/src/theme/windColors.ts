/** Evenly spaced from calm to the top of the wind scale. They suit both map themes. */
export const windColors = [
  '#3E97D4',
  '#17A3AE',
  '#3DB273',
  '#D9B000',
  '#F29316',
  '#EE652B',
  '#D5344B',
] as const;
