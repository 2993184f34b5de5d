/** Evenly spaced from calm to the top of the wind scale. They suit both map themes. */
export const windColors = ['#3E97D4', '#17A398', '#D9A300', '#F07326', '#D5344B'] as const;
