import { View } from "react-native";
import useStyles from "./PictureFrame.styles";

/** A bordered box with the proportions of `size`, as wide as its parent and maxHeight allow. */
export default function PictureFrame({ size, maxHeight = 420, ...viewProps }) {
  const styles = useStyles();
  const aspectRatio = size.width / size.height;
  return (
    <View style={[styles.frame, { maxWidth: maxHeight * aspectRatio }]}>
      <View style={{ aspectRatio }} {...viewProps} />
    </View>
  );
}
