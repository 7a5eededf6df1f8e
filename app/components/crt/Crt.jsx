import { View } from "react-native";
import { FixedLayoutContext } from "../common/AppText";
import useStyles from "./Crt.styles";

/** The bezel of the viewfinder. It takes all the height that the controls leave. */
export default function Crt({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.glow}>
      <View style={styles.glass}>
        <FixedLayoutContext value={true}>{children}</FixedLayoutContext>
      </View>
    </View>
  );
}
