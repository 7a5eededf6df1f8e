import { View } from "react-native";
import { formatHz, formatInteger, formatRange } from "../../utils/format";
import AppText from "../common/AppText";
import styles from "./FrequencyAxis.styles";
import Scanlines from "./Scanlines";

const TICKS = [
  { position: 0, style: styles.firstLabel, formatLabel: formatInteger },
  { position: 0.25, style: styles.innerLabel, formatLabel: formatInteger },
  { position: 0.5, style: styles.innerLabel, formatLabel: formatHz },
  { position: 0.75, style: styles.innerLabel, formatLabel: formatInteger },
  { position: 1, style: styles.lastLabel, formatLabel: formatInteger },
];

/** `isReversed` puts the highest audio frequency on the left, as LSB does on an RF waterfall. */
export default function FrequencyAxis({ range, isReversed = false }) {
  const [leftHz, rightHz] = isReversed
    ? [range.fMaxHz, range.fMinHz]
    : [range.fMinHz, range.fMaxHz];
  return (
    <View accessible aria-label={`Frequency axis, ${formatRange(range)} Hz`} style={styles.axis}>
      <Scanlines />
      {TICKS.map(({ position, style, formatLabel }) => (
        <AppText key={position} variant="tick" tone="accent" style={[styles.label, style]}>
          {formatLabel(leftHz + position * (rightHz - leftHz))}
        </AppText>
      ))}
    </View>
  );
}
