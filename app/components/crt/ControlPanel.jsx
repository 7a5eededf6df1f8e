import { ScrollView } from "react-native";
import styles from "./ControlPanel.styles";

/** The controls under the CRT. They scroll once the CRT is at its minimum height. */
export default function ControlPanel({ children }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      persistentScrollbar
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}
