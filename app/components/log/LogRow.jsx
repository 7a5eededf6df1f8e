import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useLog } from "../../context/LogProvider";
import { formatDuration, formatRange, formatSize } from "../../utils/format";
import { formatLocalTime, getEntryTitle } from "../../utils/logFormat";
import AppPressable from "../common/AppPressable";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import styles from "./LogRow.styles";

function listDetailLines(entry) {
  const timeAndSize = `${formatLocalTime(entry.createdAt)} · ${formatSize(entry.widthPx, entry.heightPx)}`;
  if (entry.durationS === null) return [timeAndSize, "Recovered picture"];
  const duration = formatDuration(entry.durationS);
  return [
    timeAndSize,
    `${formatRange(entry)} Hz`,
    entry.headerDetected ? `${duration} · header tone` : duration,
  ];
}

export default function LogRow({ entry, isFirst, isLast }) {
  const navigation = useNavigation();
  const log = useLog();
  const [isMissing, setIsMissing] = useState(false);
  const detailLines = listDetailLines(entry);

  return (
    <AppPressable
      aria-label={[getEntryTitle(entry), ...detailLines].join(", ")}
      onPress={() => navigation.navigate("LogDetail", { entryId: entry.id })}
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      <View style={styles.thumbnail}>
        {isMissing ? (
          <Icon name="help-outline" size={24} tone="secondary" />
        ) : (
          <Image
            source={{ uri: log.getImageUri(entry) }}
            cachePolicy="memory"
            onError={() => setIsMissing(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={2}>
          {getEntryTitle(entry)}
        </AppText>
        {detailLines.map((line) => (
          <AppText key={line} variant="detail" tone="secondary">
            {line}
          </AppText>
        ))}
      </View>
      <Icon name="chevron-forward" size={16} tone="secondary" />
    </AppPressable>
  );
}
