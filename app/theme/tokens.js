export const COLORS = {
  background: "#000000",
  sheet: "#0a0a0a",
  card: "#111111",
  cardRaised: "#1c1c1c",
  border: "#252525",
  borderStrong: "#4a4a4a",
  text: "#f4f4f4",
  textSecondary: "#969696",
  textOnAccent: "#050505",
  danger: "#ff6868",
  dangerTint: "#ff68681c",
  dangerBorder: "#ff68687a",
  warning: "#ffd966",
  backdrop: "#000000c0",
};

export const RADII = { chip: 4, control: 11, card: 14, button: 16, crt: 22 };

export const SIZES = {
  touchTarget: 44,
  headerButton: 38,
  primaryButton: 80,
  sideControl: 48,
  crtMinHeight: 220,
  screenPadding: 14,
  overlayMaxWidth: 480,
};

export const OPACITIES = { pressed: 0.65, disabled: 0.35 };

export const FONTS = {
  mono: "IBMPlexMono_400Regular",
  monoBold: "IBMPlexMono_700Bold",
  sans: "Inter_400Regular",
  sansBold: "Inter_600SemiBold",
};

/** Font scale limit of text inside fixed geometry, such as axes and the primary button. */
export const FIXED_LAYOUT_FONT_SCALE = 1.3;
