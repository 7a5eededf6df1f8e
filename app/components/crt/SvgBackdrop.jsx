import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

/** Decorative SVG shapes that fill the parent, behind its later children. */
export default function SvgBackdrop({ children }) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}>
      <Svg width="100%" height="100%">
        {children}
      </Svg>
    </View>
  );
}
