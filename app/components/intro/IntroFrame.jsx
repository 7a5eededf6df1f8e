import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppPressable from "../common/AppPressable";
import AppText from "../common/AppText";
import useStyles from "./IntroFrame.styles";

export default function IntroFrame({ pageIndex, pageCount, onSkip, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <AppText variant="title" tone="glow" isFixedLayout>
          Glowfall
        </AppText>
        <View accessible aria-label={`Page ${pageIndex + 1} of ${pageCount}`} style={styles.steps}>
          {Array.from({ length: pageCount }, (_, index) => (
            <View key={index} style={[styles.step, index <= pageIndex && styles.reachedStep]} />
          ))}
        </View>
        <AppPressable onPress={onSkip} style={styles.skipButton}>
          <AppText tone="secondary">Skip</AppText>
        </AppPressable>
      </View>
      {children}
      <View style={{ height: insets.bottom }} />
    </KeyboardAvoidingView>
  );
}
