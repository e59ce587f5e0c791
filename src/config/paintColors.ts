export const PAINT_FAMILIES = {
  greens: {
    pistachio: "#D3DAC0",
    eucalyptus: "#A9BBAB",
    sage: "#8A9A7B",
    olive: "#6C7049",
    emerald: "#24614D",
    forest: "#2F4A3C",
  },
  blues: {
    powder: "#C9D8DE",
    duckEgg: "#A6C3C1",
    denim: "#7C93A8",
    teal: "#2E6670",
    cobalt: "#33558C",
    navy: "#24384F",
  },
  warms: {
    butter: "#F0DC9E",
    apricot: "#E8B68C",
    ochre: "#C8922A",
    terracotta: "#BC6A48",
    rust: "#97482C",
    cocoa: "#654A3C",
  },
  pinks: {
    blush: "#EBD3CB",
    rose: "#D0A19A",
    lavender: "#B9B0CB",
    mauve: "#96788A",
    plum: "#5D3A52",
    burgundy: "#6B2A33",
  },
  whites: {
    chalk: "#F4F2EC",
    linen: "#F1EBDD",
    cream: "#F2E6C9",
    oat: "#E2D6C0",
    putty: "#CDBFA9",
    taupe: "#B3A492",
  },
  grays: {
    mist: "#DFE1DE",
    dove: "#C4C5C0",
    pebble: "#A5A39B",
    slate: "#737B80",
    charcoal: "#45494C",
    ink: "#26282B",
  },
} as const;

export type PaintFamily = keyof typeof PAINT_FAMILIES;
export type PaintColorId = { [Family in PaintFamily]: keyof (typeof PAINT_FAMILIES)[Family] }[PaintFamily];

export const PAINT_COLORS: Record<PaintColorId, string> = Object.assign({}, ...Object.values(PAINT_FAMILIES));
