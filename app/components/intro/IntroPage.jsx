import { ScrollView } from "react-native";
import AppText from "../common/AppText";
import Button from "../common/Button";
import styles from "./IntroPage.styles";

export default function IntroPage({
  title,
  text,
  buttonLabel = "Continue",
  canContinue = true,
  onContinue,
  children,
}) {
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <AppText accessibilityRole="header" variant="display" isFixedLayout>
          {title}
        </AppText>
        <AppText tone="secondary" style={styles.text}>
          {text}
        </AppText>
        {children}
      </ScrollView>
      <Button
        label={buttonLabel}
        disabled={!canContinue}
        onPress={onContinue}
        style={styles.button}
      />
    </>
  );
}
