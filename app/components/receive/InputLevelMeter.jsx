import { View } from "react-native";
import { useRxSession } from "../../context/ReceiveProvider";
import useStyles from "./InputLevelMeter.styles";

const SEGMENT_THRESHOLDS_DB = [-70, -56, -44, -32, -22, -12, -4];

function selectMeterReading({ inputLevel }) {
  if (!inputLevel) return { litCount: 0, text: "Off" };
  if (inputLevel.isSilent) return { litCount: 0, text: "Silent" };
  const litCount = SEGMENT_THRESHOLDS_DB.filter((levelDb) => inputLevel.peakDb >= levelDb).length;
  const { isClipping } = inputLevel;
  return {
    litCount,
    isClipping,
    text: isClipping ? "Clipping" : `${litCount} of ${SEGMENT_THRESHOLDS_DB.length}`,
  };
}

export default function InputLevelMeter() {
  const styles = useStyles();
  const { litCount, isClipping, text } = useRxSession(selectMeterReading);
  const litStyle = isClipping ? styles.clipping : styles.lit;
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      aria-label="Input level"
      aria-valuetext={text}
      style={styles.meter}
    >
      {SEGMENT_THRESHOLDS_DB.map((levelDb, index) => (
        <View key={levelDb} style={[styles.segment, index < litCount && litStyle]} />
      ))}
    </View>
  );
}
