import type { TextStyle } from "react-native";

export const colors = {
  background: "#FAFAF7",
  translucentBackground: "rgba(250, 250, 247, 0.72)",
  surface: "#FFFFFF",
  surfaceVariant: "#EFF2EE",
  border: "#DFE4DE",
  swatchOutline: "rgba(21, 32, 28, 0.1)",
  borderStrong: "#86928C",
  textPrimary: "#15201C",
  textSecondary: "#5C6964",
  primary: "#17574A",
  primaryContainer: "#E1EDE8",
  onPrimary: "#FFFFFF",
  badgeBackground: "#F0BE54",
  warningContainer: "#FBF0D5",
  error: "#B0402F",
  errorContainer: "#FAEAE6",
  disabled: "#E4E8E3",
  photoControl: "rgba(21, 32, 28, 0.62)",
  onPhoto: "#FFFFFF",
  scrim: "rgba(21, 32, 28, 0.5)",
  viewerBackground: "#0B100E",
  mask: "#F5168F",
} as const;

export type ColorName = keyof typeof colors;

// Each gradient fades one color's alpha: a stop at "transparent" turns gray on iOS.
export const gradients = {
  toBackground: ["rgba(250, 250, 247, 0)", "rgba(250, 250, 247, 1)"],
  fromBackground: ["rgba(250, 250, 247, 0.85)", "rgba(250, 250, 247, 0)"],
  toClear: ["rgba(250, 250, 247, 1)", "rgba(250, 250, 247, 0)"],
  vignette: ["rgba(250, 250, 247, 1)", "rgba(250, 250, 247, 0)", "rgba(250, 250, 247, 1)"],
  sheen: ["rgba(255, 255, 255, 0)", "rgba(255, 255, 255, 0.7)", "rgba(255, 255, 255, 0)"],
  toLight: ["rgba(255, 255, 255, 0)", "rgba(255, 255, 255, 0.55)"],
  toDark: ["rgba(21, 32, 28, 0)", "rgba(21, 32, 28, 0.8)"],
} as const;

const fonts = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
} as const;

export const typography = {
  display: { fontFamily: fonts.semibold, fontSize: 31, lineHeight: 36, letterSpacing: -1 },
  title: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 29, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.semibold, fontSize: 19, lineHeight: 24, letterSpacing: -0.4 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radii = { sheet: 28, card: 22, tile: 18, field: 14, inset: 10, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 56, row: 52, tabBar: 60, emblem: 56, swatch: 36 } as const;

export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 28 } as const;

export const borderWidths = { thin: 1, thick: 2 } as const;

export const shadows = {
  card: "0 4px 16px rgba(21, 32, 28, 0.06)",
  raised: "0 10px 28px rgba(21, 32, 28, 0.18)",
} as const;

export const durations = {
  fast: 160,
  base: 240,
  slow: 360,
  pulse: 900,
  scan: 2400,
  drift: 3600,
  toast: 4500,
  actionToast: 8000,
} as const;

export const PRESSED_SCALE = 0.97;

export const MASK_OPACITY = 0.55;

export const MAX_FONT_SCALE = 1.6;
