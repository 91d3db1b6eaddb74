/** The colours of printed pages. Greys only, so that a black-and-white copy loses nothing. */
export const printColors = {
  text: '#161616',
  secondary: '#505050',
  border: '#C8C8C8',
  fill: '#EEEEEE',
} as const;
