import { ScrollView, View } from "react-native";
import AppText from "./AppText";
import Button from "./Button";
import useStyles from "./Dialog.styles";
import IconTile from "./IconTile";
import Overlay from "./Overlay";

/** A question. `children` are its answers; Cancel is always the last. */
export default function Dialog({ icon, tone, title, message, onCancel, children }) {
  const styles = useStyles();
  return (
    <Overlay justifyContent="center" onClose={onCancel}>
      <View onAccessibilityEscape={onCancel} style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          <IconTile name={icon} tone={tone} />
          <AppText accessibilityRole="header" variant="heading" isFixedLayout>
            {title}
          </AppText>
          <AppText tone="secondary">{message}</AppText>
        </ScrollView>
        <View style={styles.actions}>
          {children}
          <Button variant="outlined" label="Cancel" onPress={onCancel} />
        </View>
      </View>
    </Overlay>
  );
}
