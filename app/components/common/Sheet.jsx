import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "./AppText";
import { HeaderButton } from "./HeaderButton";
import Overlay from "./Overlay";
import useStyles from "./Sheet.styles";

/** A bottom sheet. Its content scrolls between the title and the pinned `footer`. */
export default function Sheet({ title, footer, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay justifyContent="flex-end" onClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <AppText accessibilityRole="header" variant="title" tone="glow" isFixedLayout>
            {title}
          </AppText>
          <HeaderButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.content}>{footer}</View>}
      </View>
    </Overlay>
  );
}
