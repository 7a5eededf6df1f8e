import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useSettings } from "../../context/AppSettingsProvider";
import { useReception, useWaterfallView } from "../../context/ReceiveProvider";
import { ROW_DURATION_S } from "../../dsp/receive/spectrumAnalyzer";
import { computeWaterfallLevels } from "../../hooks/receive/waterfallLevels";
import { useDragGesture } from "../../hooks/useDragGesture";
import AppPressable from "../common/AppPressable";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import RasterView from "../crt/RasterView";
import useStyles from "./LiveWaterfall.styles";

/** With the trace, the only component that renders for each new row. */
function WaterfallRows() {
  const palette = useSettings((settings) => settings.palette);
  const { raster, viewRowCount, autoLevels } = useWaterfallView();
  const levels = useSettings((settings) => computeWaterfallLevels(autoLevels, settings));
  return (
    <RasterView
      label="Waterfall"
      raster={raster}
      rowCapacity={viewRowCount}
      palette={palette}
      {...levels}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** The received rows. A drag goes back through the history. */
export default function LiveWaterfall({ viewHeight }) {
  const styles = useStyles();
  const { waterfall } = useReception();
  const offset = useWaterfallView((view) => view.offset);
  const viewRowCount = useWaterfallView((view) => view.viewRowCount);
  const drag = useDragGesture(offset, (startOffset, { translationY }) =>
    waterfall.setOffset(startOffset - (translationY / viewHeight) * viewRowCount),
  );

  return (
    <>
      <GestureDetector gesture={drag.withTestId("waterfall-drag")}>
        <View style={StyleSheet.absoluteFill}>
          <WaterfallRows />
        </View>
      </GestureDetector>
      {offset > 0 && (
        <AppPressable
          aria-label="Back to the newest rows"
          hitSlop={8}
          onPress={() => waterfall.setOffset(0)}
          style={styles.newestButton}
        >
          <Icon name="arrow-up" size={14} tone="accent" />
          <AppText variant="chip" tone="accent" isFixedLayout>
            {Math.ceil(offset * ROW_DURATION_S)} s back
          </AppText>
        </AppPressable>
      )}
    </>
  );
}
