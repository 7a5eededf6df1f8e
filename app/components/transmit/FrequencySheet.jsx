import { useState } from "react";
import { getEdgeLimits, MIN_SPAN_HZ } from "../../dsp/frequencyRange";
import { EDGE_LABELS, useRangeEditor } from "../../hooks/transmit/useRangeEditor";
import { formatHz, formatInteger } from "../../utils/format";
import { parseFrequencyHz } from "../../utils/parseFrequency";
import Button from "../common/Button";
import Sheet from "../common/Sheet";
import TextField from "../common/TextField";

export default function FrequencySheet({ edge, onClose }) {
  const { range, setEdge } = useRangeEditor();
  const [text, setText] = useState(String(range[edge]));
  const [error, setError] = useState();
  const { minHz, maxHz } = getEdgeLimits(range, edge);
  const limitsText = `${formatInteger(minHz)} to ${formatHz(maxHz)}`;

  function submitFrequency() {
    const frequencyHz = parseFrequencyHz(text);
    if (frequencyHz >= minHz && frequencyHz <= maxHz) {
      setEdge(edge, frequencyHz);
      onClose();
    } else {
      setError(`Enter ${limitsText}. The range must be at least ${MIN_SPAN_HZ} Hz wide.`);
    }
  }

  return (
    <Sheet
      title="Range"
      onClose={onClose}
      footer={<Button label="Set" onPress={submitFrequency} />}
    >
      <TextField
        label={`${EDGE_LABELS[edge]}, Hz`}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitFrequency}
        hint={limitsText}
        error={error}
        keyboardType="number-pad"
        autoFocus
        selectTextOnFocus
        isMonospace
      />
    </Sheet>
  );
}
