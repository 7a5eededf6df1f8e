import { StyleSheet } from "react-native";
import { useSettings } from "../../context/AppSettingsProvider";
import RasterView from "../crt/RasterView";

/** Fills its parent with a captured picture. */
export default function CapturePicture({ capture, label }) {
  const palette = useSettings((settings) => settings.palette);
  return (
    <RasterView
      label={label}
      raster={capture.raster}
      palette={palette}
      isMirrored={capture.isMirrored}
      isFlipped={capture.isFlipped}
      style={StyleSheet.absoluteFill}
    />
  );
}
