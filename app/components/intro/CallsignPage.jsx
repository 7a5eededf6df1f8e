import { useMemo } from "react";
import { getResolutionPreset } from "../../dsp/presets";
import { useComposedRaster } from "../../hooks/transmit/useComposedRaster";
import { useCallsignField } from "../../hooks/useCallsignField";
import { DEFAULT_ADJUSTMENTS } from "../../image/adjustments";
import { MAX_CALLSIGN_LENGTH, normalizeCallsign } from "../../utils/callsign";
import TextField from "../common/TextField";
import PictureFrame from "../crt/PictureFrame";
import RasterView from "../crt/RasterView";
import styles from "./CallsignPage.styles";
import IntroPage from "./IntroPage";

const PREVIEW_FRAME = getResolutionPreset("DETAIL");
/** Maps white onto the saturated part of the phosphor palette. */
const ACCENT_WHITE_LEVEL = 1.35;

export default function CallsignPage({ onFinish }) {
  const { fieldProps, submitCallsign } = useCallsignField("", onFinish);
  const callsign =
    normalizeCallsign(fieldProps.value).slice(0, MAX_CALLSIGN_LENGTH) || fieldProps.placeholder;
  const source = useMemo(() => ({ kind: "text", text: `CQ DE\n${callsign}` }), [callsign]);
  const raster = useComposedRaster(source, DEFAULT_ADJUSTMENTS, PREVIEW_FRAME);

  return (
    <IntroPage
      title="Add your callsign"
      text="Optional. It goes into text templates, captions and the Morse ID."
      buttonLabel="Get started"
      onContinue={submitCallsign}
    >
      <TextField {...fieldProps} />
      <PictureFrame size={PREVIEW_FRAME}>
        <RasterView
          raster={raster}
          palette="phosphor"
          whiteLevel={ACCENT_WHITE_LEVEL}
          style={styles.preview}
        />
      </PictureFrame>
    </IntroPage>
  );
}
