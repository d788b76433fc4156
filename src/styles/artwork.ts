/** Colors of the four imaginary posters on Welcome. */
export const artworkPalettes = {
  winter: { top: '#35577F', bottom: '#0B1626', icon: '#DCEBFA' },
  space: { top: '#17421C', bottom: '#031006', icon: '#A6E22E' },
  desert: { top: '#F08A3C', bottom: '#8A2A12', icon: '#FFF1DC' },
  night: { top: '#34315E', bottom: '#0A0A17', icon: '#F3EBD3' },
} as const;
