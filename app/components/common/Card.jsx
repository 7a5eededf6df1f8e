import { View } from "react-native";
import styles from "./Card.styles";

export default function Card({ isPadded = false, style, ...viewProps }) {
  return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}
