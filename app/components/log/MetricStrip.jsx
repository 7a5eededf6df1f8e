import { View } from "react-native";
import AppText from "../common/AppText";
import Card from "../common/Card";
import styles from "./MetricStrip.styles";

/** `metrics` is a list of { label, value, detail? }. */
export default function MetricStrip({ metrics }) {
  return (
    <Card style={styles.strip}>
      {metrics.map(({ label, value, detail }) => (
        <View
          key={label}
          accessible
          aria-label={[label, value, detail].filter(Boolean).join(", ")}
          style={styles.metric}
        >
          <AppText variant="label" tone="secondary">
            {label}
          </AppText>
          <AppText variant="metric">{value}</AppText>
          {detail && (
            <AppText variant="tick" tone="secondary">
              {detail}
            </AppText>
          )}
        </View>
      ))}
    </Card>
  );
}
