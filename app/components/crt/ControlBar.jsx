import { View } from "react-native";
import AppPressable from "../common/AppPressable";
import AppText from "../common/AppText";
import useStyles from "./ControlBar.styles";

/** The pinned row of a PrimaryButton between two SideControls. */
export function ControlBar({ children }) {
  const styles = useStyles();
  return <View style={styles.bar}>{children}</View>;
}

/** `badge` is a short text on the corner of the tile. */
export function SideControl({ label, badge, isFramed = true, children, ...pressableProps }) {
  const styles = useStyles();
  return (
    <AppPressable aria-label={label} style={styles.sideControl} {...pressableProps}>
      <View>
        <View style={[styles.tile, isFramed && styles.framedTile]}>{children}</View>
        {badge && (
          <View style={styles.badge}>
            <AppText variant="chip" tone="onAccent" isFixedLayout>
              {badge}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="label" tone="secondary" isFixedLayout>
        {label}
      </AppText>
    </AppPressable>
  );
}

/** Covers a SideControl's tile with a picture that has the proportions of `size`. */
export function Thumbnail({ size, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.thumbnail, { aspectRatio: size.width / size.height }]}>{children}</View>
  );
}
