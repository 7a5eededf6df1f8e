import { View } from "react-native";
import Icon from "./Icon";
import useStyles from "./IconTile.styles";

/** `tone` is "accent" or "danger". */
export default function IconTile({ name, tone = "accent" }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, styles[tone]]}>
      <Icon name={name} tone={tone} />
    </View>
  );
}
