import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { COLORS } from "./tokens";

function addAlpha(hexColor, alpha) {
  return (
    hexColor +
    Math.round(alpha * 255)
      .toString(16)
      .padStart(2, "0")
  );
}

function createTheme(accent) {
  return {
    ...COLORS,
    accent,
    accentFaint: addAlpha(accent, 0.06),
    accentTint: addAlpha(accent, 0.11),
    accentBorder: addAlpha(accent, 0.48),
  };
}

export const THEMES = { green: createTheme("#33ff77"), amber: createTheme("#ffaa00") };

export const ThemeContext = createContext(THEMES.green);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Builds one style sheet per theme and returns the hook that selects the current one. */
export function createThemedStyles(defineStyles) {
  const stylesByTheme = new Map(
    Object.values(THEMES).map((theme) => [theme, StyleSheet.create(defineStyles(theme))]),
  );
  return function useStyles() {
    return stylesByTheme.get(useTheme());
  };
}
