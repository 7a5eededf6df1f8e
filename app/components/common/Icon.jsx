import Ionicons from "@expo/vector-icons/Ionicons";
import useTextStyles from "./AppText.styles";

/** A decorative icon in one of AppText's tones. */
export default function Icon({ name, size = 20, tone = "primary" }) {
  const textStyles = useTextStyles();
  return <Ionicons name={name} size={size} style={textStyles[tone]} aria-hidden />;
}
