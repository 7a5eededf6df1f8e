import { View } from "react-native";
import { useSettings } from "../../context/AppSettingsProvider";
import { useTransmitter, useTxJob } from "../../context/TransmitProvider";
import { useSendProgress } from "../../hooks/transmit/useSendProgress";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import Button from "../common/Button";
import EmptyState from "../common/EmptyState";
import Graticule from "../crt/Graticule";
import RasterView from "../crt/RasterView";
import SlidingWaterfall from "../crt/SlidingWaterfall";
import styles from "./TransmitPreview.styles";

const ERROR_ADVICE = {
  black: "Black is silence. Choose another picture, or try Invert in Adjust.",
  storage: "Free some storage space.",
  encoder: "A lower resolution may help.",
};

function PreviewWaterfall({ preview, state, scrollsUpward }) {
  const palette = useSettings((settings) => settings.palette);
  const progress = useSendProgress();
  const [size, handleLayout] = useLayoutSize();
  // The picture always spans the axis, and keeps its proportions as far as the height allows.
  const maxHeight = size ? size.width / preview.aspectRatio : undefined;
  return (
    <View
      onLayout={handleLayout}
      style={[styles.fill, { maxHeight }, state === "encoding" && styles.stale]}
    >
      <SlidingWaterfall
        progress={progress}
        hasCursor={state === "sending"}
        scrollsUpward={scrollsUpward}
      >
        <RasterView
          label="Waterfall preview"
          raster={preview.raster}
          palette={palette}
          style={styles.fill}
        />
      </SlidingWaterfall>
    </View>
  );
}

function PreviewPlaceholder({ state }) {
  const transmitter = useTransmitter();
  const errorCode = useTxJob((job) => job.errorCode);
  if (state === "encoding") return <EmptyState isLoading title="Preparing" />;
  if (state === "error") {
    return (
      <EmptyState tone="warning" title="Nothing to send" message={ERROR_ADVICE[errorCode]}>
        {errorCode !== "black" && (
          <Button variant="outlined" label="Try again" onPress={transmitter.retryEncode} />
        )}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="image-outline"
      title="No picture"
      message="Choose one below to see it as it will appear on the waterfall."
    />
  );
}

export default function TransmitPreview({ scrollsUpward }) {
  const preview = useTxJob((job) => job.preview);
  const state = useTxJob((job) => job.state);
  return (
    <View style={styles.area}>
      <Graticule />
      {preview ? (
        <PreviewWaterfall preview={preview} state={state} scrollsUpward={scrollsUpward} />
      ) : (
        <PreviewPlaceholder state={state} />
      )}
    </View>
  );
}
