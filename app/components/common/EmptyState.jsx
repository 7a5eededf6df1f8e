import { ActivityIndicator, ScrollView } from "react-native";
import { useTheme } from "../../theme/themes";
import AppText from "./AppText";
import styles from "./EmptyState.styles";
import Icon from "./Icon";

/** A centred empty, error or loading message. `children` are its actions. */
export default function EmptyState({ icon, isLoading, tone = "glow", title, message, children }) {
  const theme = useTheme();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.container}
      contentContainerStyle={styles.content}
    >
      {isLoading && <ActivityIndicator color={theme.accent} />}
      {icon && <Icon name={icon} size={38} tone={tone} />}
      {title && (
        <AppText variant="title" tone={tone} style={styles.title}>
          {title}
        </AppText>
      )}
      {message && (
        <AppText tone="secondary" style={styles.message}>
          {message}
        </AppText>
      )}
      {children}
    </ScrollView>
  );
}
