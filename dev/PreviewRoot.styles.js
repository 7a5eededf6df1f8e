import { StyleSheet } from "react-native";
import { COLORS, SIZES } from "../app/theme/tokens";

const PANEL_WIDTH = 250;

export const MIN_WIDTH_FOR_PANEL = SIZES.overlayMaxWidth + 2 * PANEL_WIDTH;

export default StyleSheet.create({
  page: { flex: 1, alignItems: "center", backgroundColor: COLORS.card },
  phone: { flex: 1, width: "100%", maxWidth: SIZES.overlayMaxWidth },
  panel: { position: "absolute", top: 0, bottom: 0, left: 0, width: PANEL_WIDTH },
  panelContent: { gap: 4, padding: 16 },
});
