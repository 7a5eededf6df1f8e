import { KeyboardAvoidingView, Modal, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppPressable from "./AppPressable";
import styles from "./Overlay.styles";

/** The modal backdrop of sheets and dialogs. A tap on it or the Android back button closes it. */
export default function Overlay({ justifyContent, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* An Android modal is a separate window, so it needs its own gesture root. */}
      <GestureHandlerRootView style={[styles.backdrop, { paddingTop: insets.top }]}>
        <KeyboardAvoidingView behavior="padding" style={[styles.content, { justifyContent }]}>
          <AppPressable
            aria-hidden
            focusable={false}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
