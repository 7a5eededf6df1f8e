import { useReception } from "../../context/ReceiveProvider";
import { RESOLUTION_PRESETS } from "../../dsp/presets";
import { usePendingAction } from "../../hooks/usePendingAction";
import { formatDuration, formatRange } from "../../utils/format";
import { formatLocalTime } from "../../utils/logFormat";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";
import ChipRow from "../common/ChipRow";
import { ToolRow, ToolToggle } from "../common/ToolButton";
import PictureFrame from "../crt/PictureFrame";
import CapturePicture from "./CapturePicture";

const RESOLUTION_OPTIONS = RESOLUTION_PRESETS.map(({ id }) => ({ value: id, label: id }));

function listNotes({ reachedLimit, isPartial, hasAudio }) {
  return [
    reachedLimit && "Capture stopped at its six-minute limit.",
    isPartial && !reachedLimit && "Only part of this picture was received.",
    !hasAudio && "Its preset is now fixed, to make room for newer pictures.",
  ].filter(Boolean);
}

export default function CaptureCard({ capture }) {
  const { captureList, saveCapture } = useReception();
  const [savePicture, isSaving] = usePendingAction(() => saveCapture(capture));
  const { id, isSaved } = capture;
  const selectedResolution = capture.correctedResolution ?? capture.resolution;
  const isAnalyzing = selectedResolution !== capture.resolution;
  const summary = [
    formatLocalTime(capture.createdAt),
    `${formatRange(capture.range)} Hz`,
    formatDuration(capture.durationS),
  ].join(" · ");

  return (
    <Card isPadded>
      <PictureFrame size={capture.raster}>
        <CapturePicture label="Captured picture" capture={capture} />
      </PictureFrame>
      <AppText variant="detail" tone={isAnalyzing ? "accent" : "secondary"}>
        {isAnalyzing ? `Redrawing as ${selectedResolution}…` : summary}
      </AppText>
      {listNotes(capture).map((note) => (
        <AppText key={note} variant="caption" tone="warning">
          {note}
        </AppText>
      ))}
      <ChipRow
        label="Preset"
        options={RESOLUTION_OPTIONS}
        value={selectedResolution}
        disabled={!capture.hasAudio}
        onChange={(resolution) => captureList.correctResolution(id, resolution)}
      />
      <ToolRow>
        <ToolToggle
          icon="swap-horizontal"
          label="Mirror"
          value={capture.isMirrored}
          onChange={(isMirrored) => captureList.setOrientation(id, { isMirrored })}
        />
        <ToolToggle
          icon="swap-vertical"
          label="Flip"
          value={capture.isFlipped}
          onChange={(isFlipped) => captureList.setOrientation(id, { isFlipped })}
        />
      </ToolRow>
      <Button
        variant={isSaved ? "outlined" : "filled"}
        icon={isSaved ? "checkmark" : "download-outline"}
        label={isSaved ? "In the log" : "Save to log"}
        disabled={isSaved || isSaving || isAnalyzing}
        onPress={savePicture}
      />
    </Card>
  );
}
