import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import AppText from "../common/AppText";
import Scanlines from "./Scanlines";
import useStyles from "./StatusLine.styles";

/** `status` comes from createStatus. `details`, as many as fit, and `children` sit on the right. */
export default function StatusLine({ status, details, detailTone = "secondary", children }) {
  const styles = useStyles();
  useAnnouncement(status.announcement);
  return (
    <View style={styles.container}>
      <Scanlines />
      <View style={styles.row}>
        <View style={[styles.indicator, styles[status.tone]]} />
        <AppText
          variant="readout"
          tone={status.tone === "warning" ? "warning" : "glow"}
          style={styles.text}
        >
          {status.text}
        </AppText>
        <View style={styles.details}>
          <View style={styles.lineStart} />
          {details.filter(Boolean).map((detail) => (
            <AppText
              key={detail}
              variant="tick"
              tone={detailTone}
              numberOfLines={1}
              style={styles.detail}
            >
              {detail}
            </AppText>
          ))}
        </View>
        {children}
      </View>
      {status.hint && (
        <AppText variant="caption" tone="secondary" style={styles.hint}>
          {status.hint}
        </AppText>
      )}
    </View>
  );
}
