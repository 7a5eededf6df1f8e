import { useNavigation } from "@react-navigation/native";
import {
  useCaptures,
  useReception,
  useRxSession,
  useWaterfallView,
} from "../../context/ReceiveProvider";
import { useIsSending } from "../../context/TransmitProvider";
import { MIN_SAVED_ROW_COUNT } from "../../hooks/receive/createWaterfall";
import { selectIsActive } from "../../hooks/receive/rxSessionReducer";
import { usePendingAction } from "../../hooks/usePendingAction";
import Icon from "../common/Icon";
import { ControlBar, SideControl, Thumbnail } from "../crt/ControlBar";
import PrimaryButton from "../crt/PrimaryButton";
import CapturePicture from "./CapturePicture";

function StartButton() {
  const { session } = useReception();
  const isActive = useRxSession(selectIsActive);
  const progress = useRxSession(({ recording }) => recording?.progress);
  const isSending = useIsSending();

  if (progress !== undefined)
    return <PrimaryButton label="CANCEL" progress={progress} onPress={session.stopInput} />;
  if (isActive) return <PrimaryButton label="STOP" onPress={session.stopInput} />;
  return <PrimaryButton label="START" disabled={isSending} onPress={session.startListening} />;
}

function LastPictureButton() {
  const navigation = useNavigation();
  const captures = useCaptures();
  const unsavedCount = captures.filter((capture) => !capture.isSaved).length;
  return (
    <SideControl
      label="Last picture"
      aria-valuetext={`${unsavedCount} unsaved`}
      badge={unsavedCount > 0 && String(unsavedCount)}
      disabled={captures.length === 0}
      onPress={() => navigation.navigate("Captures")}
    >
      {captures.length > 0 ? (
        <Thumbnail size={captures[0].raster}>
          <CapturePicture capture={captures[0]} />
        </Thumbnail>
      ) : (
        <Icon name="image-outline" />
      )}
    </SideControl>
  );
}

export default function ReceiveControlBar() {
  const reception = useReception();
  const canSave = useWaterfallView((view) => view.rowCount >= MIN_SAVED_ROW_COUNT);
  const [saveWaterfall, isSaving] = usePendingAction(reception.saveWaterfall);
  return (
    <ControlBar>
      <LastPictureButton />
      <StartButton />
      <SideControl label="Save" disabled={!canSave || isSaving} onPress={saveWaterfall}>
        <Icon name="download-outline" size={22} />
      </SideControl>
    </ControlBar>
  );
}
