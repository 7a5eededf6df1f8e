import { useNavigation } from "@react-navigation/native";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "../common/AppText";
import { HeaderButton } from "../common/HeaderButton";
import styles from "./Screen.styles";
import SendingBanner from "./SendingBanner";

function ScreenTitle({ style, children }) {
  return (
    <AppText
      accessibilityRole="header"
      variant="title"
      tone="glow"
      isFixedLayout
      style={[styles.title, style]}
    >
      {children}
    </AppText>
  );
}

/** A tab's frame: the title, its header `actions` and the Settings gear. */
export function TabScreen({ title, actions, hasSendingBanner = true, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <ScreenTitle>{title}</ScreenTitle>
        {actions}
        <HeaderButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate("Settings")}
        />
      </View>
      {hasSendingBanner && <SendingBanner />}
      {children}
    </View>
  );
}

/** A pushed screen's frame, which stays clear of the keyboard. */
export function StackScreen({ title, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <HeaderButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
        <ScreenTitle style={styles.centeredTitle}>{title}</ScreenTitle>
      </View>
      <SendingBanner />
      {children}
    </KeyboardAvoidingView>
  );
}

/** The content style of a StackScreen's scroll view or list. */
export function useScrollContentStyle() {
  const insets = useSafeAreaInsets();
  return [styles.scrollContent, { paddingBottom: insets.bottom + 16 }];
}

export function ScrollContent(scrollViewProps) {
  const contentStyle = useScrollContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      {...scrollViewProps}
    />
  );
}
