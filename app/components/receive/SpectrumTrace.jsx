import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useWaterfallView } from "../../context/ReceiveProvider";
import { useWaterfallLevels } from "../../hooks/receive/useWaterfallLevels";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { createTracePoints } from "../../image/waterfall/tracePoints";
import { useTheme } from "../../theme/themes";
import Graticule from "../crt/Graticule";
import styles from "./SpectrumTrace.styles";

function TraceLine({ size }) {
  const theme = useTheme();
  const raster = useWaterfallView((view) => view.raster);
  const levels = useWaterfallLevels();
  if (!raster) return null;

  const line = `M${createTracePoints(raster, size, levels)}`;
  return (
    <Svg {...size} fill="none" strokeLinejoin="round" style={StyleSheet.absoluteFill}>
      <Path d={`${line}V${size.height}H0Z`} fill={theme.accentTint} />
      <Path d={line} stroke={theme.accentTint} strokeWidth={6} />
      <Path testID="spectrum-trace" d={line} stroke={theme.accent} strokeWidth={1.25} />
    </Svg>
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
      {size && <TraceLine size={size} />}
    </View>
  );
}
