import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useSettings } from "../../context/AppSettingsProvider";
import { useTransmitter, useTxJob } from "../../context/TransmitProvider";
import { useFrame } from "../../hooks/transmit/useFrame";
import { useFramingGesture } from "../../hooks/transmit/useFramingGesture";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { MAX_ZOOM } from "../../image/adjustments";
import AppText from "../common/AppText";
import Button from "../common/Button";
import ChipRow from "../common/ChipRow";
import Sheet from "../common/Sheet";
import { ToolButton, ToolRow, ToolToggle } from "../common/ToolButton";
import ValueSlider from "../common/ValueSlider";
import PictureFrame from "../crt/PictureFrame";
import SourcePicture from "./SourcePicture";

const FRAMING_OPTIONS = [
  { value: "fit", label: "FIT", detail: "Whole picture" },
  { value: "fill", label: "FILL", detail: "Pinch and drag" },
];

function FramingPreview({ adjustments }) {
  const source = useTxJob((job) => job.source);
  const frame = useFrame();
  const windowSize = useWindowDimensions();
  const [viewSize, handleLayout] = useLayoutSize();
  const gesture = useFramingGesture(frame, viewSize);
  return (
    <PictureFrame size={frame} maxHeight={windowSize.height / 3}>
      <GestureDetector gesture={gesture}>
        <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
          <SourcePicture
            label="Adjusted picture"
            source={source}
            adjustments={adjustments}
            frame={frame}
          />
        </View>
      </GestureDetector>
    </PictureFrame>
  );
}

export default function AdjustSheet({ onClose }) {
  const transmitter = useTransmitter();
  const adjustments = useTxJob((job) => job.adjustments);
  const hasCallsign = useSettings((settings) => settings.callsign !== "");
  const updateAdjustments = (fields) => transmitter.setAdjustments({ ...adjustments, ...fields });

  return (
    <Sheet title="Adjust" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <FramingPreview adjustments={adjustments} />
      <ChipRow
        label="Framing"
        options={FRAMING_OPTIONS}
        value={adjustments.framing}
        onChange={(framing) => updateAdjustments({ framing })}
      />
      <ValueSlider
        label="Zoom"
        value={adjustments.zoom}
        valueText={`${adjustments.zoom.toFixed(1)}×`}
        limits={{ min: 1, max: MAX_ZOOM }}
        disabled={adjustments.framing === "fit"}
        onChange={(zoom) => updateAdjustments({ zoom })}
      />
      <ToolRow>
        <ToolButton
          icon="refresh-outline"
          label="Rotate"
          isStacked
          onPress={() => updateAdjustments({ quarterTurns: (adjustments.quarterTurns + 1) % 4 })}
        />
        <ToolToggle
          icon="invert-mode-outline"
          label="Invert"
          isStacked
          value={adjustments.invert}
          onChange={(invert) => updateAdjustments({ invert })}
        />
        <ToolToggle
          icon="contrast-outline"
          label="Contrast"
          isStacked
          value={adjustments.autoContrast}
          onChange={(autoContrast) => updateAdjustments({ autoContrast })}
        />
        <ToolToggle
          icon="id-card-outline"
          label="Callsign"
          isStacked
          value={adjustments.caption && hasCallsign}
          disabled={!hasCallsign}
          onChange={(caption) => updateAdjustments({ caption })}
        />
      </ToolRow>
      <AppText variant="caption" tone="secondary">
        {hasCallsign
          ? "A painted callsign is a caption. Identify as your licence requires."
          : "Save your callsign in Settings to add it as a caption."}
      </AppText>
    </Sheet>
  );
}
