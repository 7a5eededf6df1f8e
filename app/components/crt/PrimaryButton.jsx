import { View } from "react-native";
import { formatPercent } from "../../utils/format";
import AppPressable from "../common/AppPressable";
import AppText from "../common/AppText";
import useStyles from "./PrimaryButton.styles";

/** The glowing shutter. With `progress` (0-1) it is dimmed and fills from the bottom. */
export default function PrimaryButton({
  label,
  caption,
  progress,
  isOnAir = false,
  ...pressableProps
}) {
  const styles = useStyles();
  const isBusy = progress !== undefined;
  return (
    <AppPressable
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, isBusy && styles.busy, isOnAir && styles.onAir]}
      {...pressableProps}
    >
      <View style={styles.face}>
        {isBusy && <View style={[styles.progress, { height: formatPercent(progress) }]} />}
        <AppText
          variant="readout"
          tone={isOnAir ? "danger" : "glow"}
          isFixedLayout
          style={styles.label}
        >
          {label}
        </AppText>
        {caption && (
          <AppText variant="tick" isFixedLayout>
            {caption}
          </AppText>
        )}
      </View>
    </AppPressable>
  );
}
