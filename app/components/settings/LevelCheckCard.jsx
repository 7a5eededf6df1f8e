import { useTransmitter, useTxJob } from "../../context/TransmitProvider";
import { useTxStatus } from "../../hooks/transmit/useTxStatus";
import AppText from "../common/AppText";
import Button from "../common/Button";
import GuideCard from "../guide/GuideCard";
import { LevelDrawing } from "../guide/signalDrawings";

export default function LevelCheckCard() {
  const transmitter = useTransmitter();
  const { playback, playbackEnd } = useTxJob();
  const status = useTxStatus();
  return (
    <GuideCard
      Drawing={LevelDrawing}
      title="Set the radio's drive"
      text="The level check plays a five-second tone at the picture's peak level. Start with the phone's volume low, raise it until ALC just moves, then back off one step."
    >
      <Button
        icon="volume-high-outline"
        label="Level check"
        disabled={playback !== null}
        onPress={transmitter.requestLevelCheck}
      />
      {playbackEnd && status.tone === "warning" && (
        <AppText variant="caption" tone="warning" accessibilityRole="alert">
          {status.announcement}
        </AppText>
      )}
    </GuideCard>
  );
}
