import { View } from "react-native";
import { G, Path } from "react-native-svg";
import { useSettings } from "../../context/AppSettingsProvider";
import { useWaterfallView } from "../../context/ReceiveProvider";
import { computeWaterfallLevels } from "../../hooks/receive/waterfallLevels";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { createTracePoints } from "../../image/waterfall/tracePoints";
import { useTheme } from "../../theme/themes";
import Graticule from "../crt/Graticule";
import SvgBackdrop from "../crt/SvgBackdrop";
import styles from "./SpectrumTrace.styles";

function TraceLine({ size }) {
  const theme = useTheme();
  const raster = useWaterfallView((view) => view.raster);
  // The trace ignores AUTO, whose floor would flatten the noise.
  const levels = useSettings((settings) => computeWaterfallLevels(null, settings));
  if (!raster) return null;

  const line = `M${createTracePoints(raster, size, levels)}`;
  return (
    <G fill="none" strokeLinejoin="round">
      <Path d={`${line}V${size.height}H0Z`} fill={theme.accentTint} />
      <Path d={line} stroke={theme.accentTint} strokeWidth={6} />
      <Path testID="spectrum-trace" d={line} stroke={theme.accent} strokeWidth={1.25} />
    </G>
  );
}

export default function SpectrumTrace() {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View
      accessible
      accessibilityRole="image"
      aria-label="Spectrum"
      onLayout={handleLayout}
      style={styles.area}
    >
      <Graticule rowCount={3} />
      <SvgBackdrop>{size && <TraceLine size={size} />}</SvgBackdrop>
    </View>
  );
}
