import { Easing } from "react-native";

export const LIGHT_COLORS = {
  background: "#F1F2F6",
  surface: "#FFFFFF",
  surfaceVariant: "#E9EBF1",
  border: "#DFE1E9",
  text: "#1A1B25",
  textSecondary: "#4B4F62",
  textTertiary: "#626678",
  primary: "#D4146B",
  primaryPressed: "#B00E58",
  onPrimary: "#FFFFFF",
  primaryText: "#BE0F5F",
  primaryContainer: "#FFE8F1",
  success: "#0A7355",
  successContainer: "#DFF5EC",
  error: "#AE3B08",
  errorContainer: "#FFEEE2",
  info: "#2349B5",
  infoContainer: "#E6EDFF",
  accentText: "#825000",
  accentContainer: "#FFF2D2",
  accent: "#D96C00",
  outline: "#83879A",
  scrim: "#10111699",
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: "#101116",
  surface: "#1C1D25",
  surfaceVariant: "#2A2C37",
  border: "#333542",
  text: "#F2F3F7",
  textSecondary: "#C2C5D2",
  textTertiary: "#9DA1B2",
  primary: "#DB1B72",
  primaryPressed: "#BC1360",
  onPrimary: "#FFFFFF",
  primaryText: "#FF85B6",
  primaryContainer: "#3E172A",
  success: "#5FD6AC",
  successContainer: "#12332A",
  error: "#FFA070",
  errorContainer: "#3D2214",
  info: "#9DB7FF",
  infoContainer: "#1C2850",
  accentText: "#FFCF6B",
  accentContainer: "#382B10",
  accent: "#FFB627",
  outline: "#777B8E",
  scrim: "#000000B3",
};

/** A background colour, and the colour of text and icons on it. */
export type ColorPair = { fill: ColorName; content: ColorName };

export const CONTAINER_COLORS = {
  primary: { fill: "primaryContainer", content: "primaryText" },
  accent: { fill: "accentContainer", content: "accentText" },
  info: { fill: "infoContainer", content: "info" },
  success: { fill: "successContainer", content: "success" },
  error: { fill: "errorContainer", content: "error" },
} satisfies Record<string, ColorPair>;

/** Illustration colours, identical in both themes. */
export const ART_COLORS = {
  cream: "#FFF6E6",
  paleYellow: "#FFD574",
  ink: "#2A2238",
};

/** One family per weight: Android ignores `fontWeight` for fonts loaded at run time. */
export const FONT_FAMILIES = {
  medium: "Pretendard-Medium",
  bold: "Pretendard-Bold",
  extraBold: "Pretendard-ExtraBold",
};

const { medium, bold, extraBold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  score: { fontFamily: extraBold, fontSize: 48, lineHeight: 56, letterSpacing: -0.2 },
  display: { fontFamily: extraBold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  headline: { fontFamily: bold, fontSize: 24, lineHeight: 33, letterSpacing: -0.5 },
  title: { fontFamily: bold, fontSize: 20, lineHeight: 28, letterSpacing: -0.4 },
  subtitle: { fontFamily: bold, fontSize: 17, lineHeight: 24, letterSpacing: -0.3 },
  bodyLarge: { fontFamily: medium, fontSize: 17, lineHeight: 25, letterSpacing: -0.2 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 22, letterSpacing: -0.2 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18, letterSpacing: -0.2 },
  label: { fontFamily: medium, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
};

export type TextVariant = keyof typeof TEXT_STYLES;

export const SPACING = { screenMargin: 16, cardPadding: 16, cardGap: 10, sectionGap: 18 };
export const RADII = { badge: 8, thumbnail: 12, button: 16, card: 20, panel: 24, full: 999 };
export const MIN_TOUCH_SIZE = 44;
export const EASING = Easing.out(Easing.cubic);

export const DURATIONS_MS = {
  press: 90,
  reducedMotion: 120,
  fade: 160,
  slide: 220,
  shake: 240,
  flip: 280,
};
