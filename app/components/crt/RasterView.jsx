import { Skia, SkiaPictureView } from "@shopify/react-native-skia";
import { useEffect, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "../../context/AppSettingsProvider";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { drawRaster } from "../../image/waterfall/drawRaster";
import { getColorTable } from "../../theme/palettes";

function recordPicture(raster, size, appearance) {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording(Skia.XYWHRect(0, 0, size.width, size.height));
  drawRaster(canvas, raster, size, appearance);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

function RasterPicture({ raster, size, rowCapacity, palette, ...appearance }) {
  const { blackLevel, whiteLevel, isMirrored, isFlipped } = appearance;
  const { width } = size;
  const height = rowCapacity ? (size.height * raster.height) / rowCapacity : size.height;
  const theme = useSettings((settings) => settings.theme);
  const picture = useMemo(() => {
    const colorTable = getColorTable({ palette, theme });
    return recordPicture(
      raster,
      { width, height },
      { colorTable, blackLevel, whiteLevel, isMirrored, isFlipped },
    );
  }, [raster, width, height, palette, theme, blackLevel, whiteLevel, isMirrored, isFlipped]);

  // A live waterfall records a picture of up to 512 KB ten times a second.
  useEffect(() => () => picture.dispose(), [picture]);

  return <SkiaPictureView picture={picture} style={StyleSheet.absoluteFill} />;
}

/**
 * Stretches a raster, if there is one, over the view; with rowCapacity, over the top rows of a view
 * that holds that many. Takes `palette` and the levels and orientation of drawRaster.
 */
export default function RasterView({ raster, label, style, ...appearance }) {
  const [size, handleLayout] = useLayoutSize();
  const accessibilityProps = label && {
    accessible: true,
    accessibilityRole: "image",
    "aria-label": label,
  };
  return (
    <View
      onLayout={handleLayout}
      style={[{ pointerEvents: "none" }, style]}
      {...accessibilityProps}
    >
      {raster && size && <RasterPicture raster={raster} size={size} {...appearance} />}
    </View>
  );
}
