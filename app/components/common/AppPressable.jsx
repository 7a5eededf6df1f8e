import { Pressable } from "react-native";
import styles from "./AppPressable.styles";

/** The base of every control. It makes no touch sound, which VOX would put on the air. */
export default function AppPressable({ style, disabled = false, ...pressableProps }) {
  return (
    <Pressable
      accessibilityRole="button"
      android_disableSound
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}
