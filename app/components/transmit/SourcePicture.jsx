import { StyleSheet } from "react-native";
import { useComposedRaster } from "../../hooks/transmit/useComposedRaster";
import { DEFAULT_ADJUSTMENTS } from "../../image/adjustments";
import RasterView from "../crt/RasterView";

/** Fills its parent with the greyscale picture that the encoder gets for `frame`. */
export default function SourcePicture({ source, adjustments = DEFAULT_ADJUSTMENTS, frame, label }) {
  const raster = useComposedRaster(source, adjustments, frame);
  return (
    <RasterView label={label} raster={raster} palette="grey" style={StyleSheet.absoluteFill} />
  );
}
