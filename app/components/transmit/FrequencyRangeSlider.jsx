import { View } from "react-native";
import { useIsSending } from "../../context/TransmitProvider";
import { useInputSheet } from "../../hooks/transmit/useInputSheet";
import { EDGE_LABELS, useRangeEditor } from "../../hooks/transmit/useRangeEditor";
import { formatHz } from "../../utils/format";
import { listRangeNotes } from "../../utils/rangeNotes";
import AppPressable from "../common/AppPressable";
import AppText from "../common/AppText";
import styles, { LABEL_HIT_SLOP } from "./FrequencyRangeSlider.styles";
import FrequencyRuler from "./FrequencyRuler";
import FrequencySheet from "./FrequencySheet";

function EdgeLabel({ edge, range, disabled, onPress }) {
  return (
    <AppPressable
      aria-label={`Type the ${EDGE_LABELS[edge].toLowerCase()}`}
      hitSlop={LABEL_HIT_SLOP}
      disabled={disabled}
      onPress={() => onPress(edge)}
      style={styles.edgeLabel}
    >
      <AppText variant="readout" tone="accent">
        {formatHz(range[edge])}
      </AppText>
    </AppPressable>
  );
}

export default function FrequencyRangeSlider() {
  const { range, moveEdge } = useRangeEditor();
  const isSending = useIsSending();
  const { openSheetId: typedEdge, openSheet, closeSheet } = useInputSheet();

  return (
    <View>
      {listRangeNotes(range).map((note) => (
        <AppText key={note} variant="caption" tone="warning" style={styles.note}>
          {note}
        </AppText>
      ))}
      <View style={styles.readout}>
        <EdgeLabel edge="fMinHz" range={range} disabled={isSending} onPress={openSheet} />
        <AppText variant="tick" tone="secondary" style={styles.span}>
          {formatHz(range.fMaxHz - range.fMinHz)} wide
        </AppText>
        <EdgeLabel edge="fMaxHz" range={range} disabled={isSending} onPress={openSheet} />
      </View>
      <FrequencyRuler range={range} disabled={isSending} onMoveEdge={moveEdge} />
      {typedEdge && <FrequencySheet edge={typedEdge} onClose={closeSheet} />}
    </View>
  );
}
