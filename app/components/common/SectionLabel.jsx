import AppText from "./AppText";
import styles from "./SectionLabel.styles";

export default function SectionLabel({ children }) {
  return (
    <AppText accessibilityRole="header" variant="label" tone="secondary" style={styles.label}>
      {children}
    </AppText>
  );
}
