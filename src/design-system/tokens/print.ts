/** The colours of printed pages. Greys only, so that a black-and-white copy loses nothing. */
export const printColors = {
  page: '#FFFFFF',
  text: '#161616',
  secondary: '#505050',
  graphic: '#3A3A3A',
  border: '#C8C8C8',
  fill: '#EEEEEE',
} as const;
