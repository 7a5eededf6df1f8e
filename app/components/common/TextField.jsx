import { useState } from "react";
import { TextInput, View } from "react-native";
import { useTheme } from "../../theme/themes";
import AppText from "./AppText";
import useStyles from "./TextField.styles";

/** A labelled input. `accessory` sits opposite the label; `error` replaces `hint` beneath. */
export default function TextField({
  label,
  accessory,
  hint,
  error,
  isMonospace,
  onFocusChange,
  ...inputProps
}) {
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? hint;

  function handleFocusChange(hasFocus) {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <View style={styles.container}>
      <View style={[styles.frame, isFocused && styles.focused, error && styles.invalid]}>
        <View style={styles.labelRow}>
          <AppText variant="label" tone="secondary" aria-hidden>
            {label}
          </AppText>
          {accessory}
        </View>
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={theme.textSecondary}
          selectionColor={theme.accentBorder}
          cursorColor={theme.accent}
          onFocus={() => handleFocusChange(true)}
          onBlur={() => handleFocusChange(false)}
          style={[
            styles.input,
            isMonospace && styles.monospace,
            inputProps.multiline && styles.multiline,
          ]}
          {...inputProps}
        />
      </View>
      {message && (
        <AppText
          variant="caption"
          tone={error ? "danger" : "secondary"}
          aria-live="polite"
          style={styles.message}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}
