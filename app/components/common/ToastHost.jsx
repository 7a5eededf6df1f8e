import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import AppPressable from "./AppPressable";
import AppText from "./AppText";
import IconTile from "./IconTile";
import useStyles from "./ToastHost.styles";

const NO_ANIMATION = { type: "timing", duration: 0 };

function ToastCard({ type, text1, text2, isVisible, hide }) {
  const styles = useStyles();
  const isError = type === "error";
  return (
    <AppPressable
      accessibilityRole="alert"
      aria-hidden={!isVisible}
      onPress={() => hide()}
      style={[styles.card, isError && styles.errorCard]}
    >
      <IconTile
        name={isError ? "alert-circle-outline" : "checkmark"}
        tone={isError ? "danger" : "accent"}
      />
      <View style={styles.text}>
        <AppText variant="strong">{text1}</AppText>
        {text2 && (
          <AppText variant="caption" tone="secondary">
            {text2}
          </AppText>
        )}
      </View>
    </AppPressable>
  );
}

function renderToastCard(toastProps) {
  return <ToastCard {...toastProps} />;
}

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={{ success: renderToastCard, error: renderToastCard }}
      topOffset={insets.top + 4}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}
