export interface Palette {
  /** The background fades from `top` to `bottom`, which is dark enough for a white title. */
  top: string;
  bottom: string;
  icon: string;
  /** Replaces `icon` in the rings around it, where that color would dull the background. */
  halo?: string;
}

export const PALETTES = {
  abyss: { top: '#0B3C5D', bottom: '#020B16', icon: '#7FDBFF' },
  acid: { top: '#14351A', bottom: '#020803', icon: '#A6E22E' },
  amber: { top: '#F2B134', bottom: '#7A3304', icon: '#2B1503' },
  aqua: { top: '#4FD8CB', bottom: '#064A5C', icon: '#FFFBEA' },
  blood: { top: '#3A0A0E', bottom: '#080102', icon: '#F0343F' },
  blush: { top: '#F9B4C4', bottom: '#8A2752', icon: '#611238' },
  brick: { top: '#B5523B', bottom: '#35110C', icon: '#FFE3C2' },
  charcoal: { top: '#45484D', bottom: '#08090A', icon: '#F2F2F2' },
  cobalt: { top: '#2F62E0', bottom: '#0A1650', icon: '#FFD84D', halo: '#FFFFFF' },
  coral: { top: '#FF8A70', bottom: '#8C1F3F', icon: '#FFF4E6' },
  crimson: { top: '#D3222E', bottom: '#45060F', icon: '#FFF1DC' },
  denim: { top: '#5B82AE', bottom: '#15233C', icon: '#FFF3D9' },
  dusk: { top: '#F08A6C', bottom: '#33195E', icon: '#FFF2D4' },
  ember: { top: '#40200F', bottom: '#0B0402', icon: '#FF8A2B' },
  emerald: { top: '#17935F', bottom: '#042B1E', icon: '#FFE07A' },
  fog: { top: '#BCC6C6', bottom: '#354B52', icon: '#121B1D' },
  forest: { top: '#33623F', bottom: '#09190F', icon: '#EDE6C4' },
  gold: { top: '#332B1A', bottom: '#070603', icon: '#EDC253' },
  ice: { top: '#31506F', bottom: '#09121F', icon: '#E3F1FF' },
  lavender: { top: '#BBA6F0', bottom: '#3B2878', icon: '#271659' },
  lemon: { top: '#FBDD3C', bottom: '#8A5200', icon: '#1C1604' },
  mars: { top: '#F08A3C', bottom: '#7A200D', icon: '#FFF1DC' },
  meadow: { top: '#94C95A', bottom: '#17492A', icon: '#FFFDEB' },
  midnight: { top: '#2A2B47', bottom: '#06060F', icon: '#F2EAD3' },
  neon: { top: '#2E1065', bottom: '#09021A', icon: '#FF4FB8' },
  ocean: { top: '#3BA9DC', bottom: '#062B4A', icon: '#F4FBFF' },
  olive: { top: '#7E8050', bottom: '#1D2010', icon: '#F7F0D0' },
  parchment: { top: '#EBD9B0', bottom: '#573A1C', icon: '#33200E' },
  plum: { top: '#86305F', bottom: '#210820', icon: '#FFD9C7' },
  royal: { top: '#6437BD', bottom: '#170A3D', icon: '#FFD966' },
  sand: { top: '#E6B672', bottom: '#6B3514', icon: '#3A1B08' },
  silver: { top: '#D6D6D6', bottom: '#222222', icon: '#111111' },
  sky: { top: '#9ADAF7', bottom: '#1A4F96', icon: '#E23D35', halo: '#FFFFFF' },
  snow: { top: '#F0F2F7', bottom: '#3A5675', icon: '#B8121E', halo: '#FFFFFF' },
  steel: { top: '#5F7482', bottom: '#111A21', icon: '#FFB347', halo: '#FFFFFF' },
  teal: { top: '#17777A', bottom: '#042124', icon: '#FFD9A0' },
} satisfies Record<string, Palette>;
