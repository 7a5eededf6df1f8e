import * as Haptics from "expo-haptics";
import { useSettings, useUpdateSettings } from "../../context/AppSettingsProvider";
import { useIsSending, useTransmitter, useTxJob } from "../../context/TransmitProvider";
import { getResolutionPreset } from "../../dsp/presets";
import { useInputSheet } from "../../hooks/transmit/useInputSheet";
import Icon from "../common/Icon";
import SwitchIndicator from "../common/SwitchIndicator";
import { ControlBar, SideControl, Thumbnail } from "../crt/ControlBar";
import PrimaryButton from "../crt/PrimaryButton";
import AdjustSheet from "./AdjustSheet";
import SourcePicture from "./SourcePicture";

const THUMBNAIL_FRAME = getResolutionPreset("STANDARD");

function SendButton() {
  const transmitter = useTransmitter();
  const { state, progress, sendQueued, playback } = useTxJob();

  function requestSend() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    transmitter.requestSend();
  }

  if (playback) return <PrimaryButton label="STOP" isOnAir onPress={transmitter.stopSending} />;
  if (sendQueued) {
    return (
      <PrimaryButton
        label="QUEUED"
        caption="cancel"
        aria-label="Cancel queued send"
        progress={progress}
        onPress={transmitter.stopSending}
      />
    );
  }
  // A separate element: a press that began on STOP must not end as a press of SEND.
  return (
    <PrimaryButton
      key="send"
      label="SEND"
      progress={state === "encoding" ? progress : undefined}
      disabled={state === "idle" || state === "error"}
      onPress={requestSend}
    />
  );
}

export default function TransmitControlBar() {
  const source = useTxJob((job) => job.source);
  const adjustments = useTxJob((job) => job.adjustments);
  const isSending = useIsSending();
  const headerToneEnabled = useSettings((settings) => settings.headerToneEnabled);
  const updateSettings = useUpdateSettings();
  const { openSheetId, openSheet, closeSheet } = useInputSheet();

  return (
    <>
      <ControlBar>
        <SideControl
          label="Adjust"
          disabled={!source || isSending}
          onPress={() => openSheet("adjust")}
        >
          {source ? (
            <Thumbnail size={THUMBNAIL_FRAME}>
              <SourcePicture source={source} adjustments={adjustments} frame={THUMBNAIL_FRAME} />
            </Thumbnail>
          ) : (
            <Icon name="crop-outline" />
          )}
        </SideControl>
        <SendButton />
        <SideControl
          label="Header tone"
          accessibilityRole="switch"
          aria-checked={headerToneEnabled}
          isFramed={false}
          disabled={isSending}
          onPress={() => updateSettings({ headerToneEnabled: !headerToneEnabled })}
        >
          <SwitchIndicator value={headerToneEnabled} />
        </SideControl>
      </ControlBar>
      {openSheetId && <AdjustSheet onClose={closeSheet} />}
    </>
  );
}
