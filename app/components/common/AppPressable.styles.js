import { StyleSheet } from "react-native";
import { OPACITIES } from "../../theme/tokens";

export default StyleSheet.create({
  pressed: { opacity: OPACITIES.pressed },
  disabled: { opacity: OPACITIES.disabled },
});
