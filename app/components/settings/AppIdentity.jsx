import { Image } from "expo-image";
import { View } from "react-native";
import appConfig from "../../../app.json";
import AppText from "../common/AppText";
import styles from "./AppIdentity.styles";

export default function AppIdentity() {
  return (
    <View style={styles.container}>
      <Image source={require("../../../assets/images/mark.png")} style={styles.mark} />
      <AppText variant="title" tone="glow">
        Glowfall
      </AppText>
      <AppText variant="detail" tone="secondary">
        Version {appConfig.expo.version}
      </AppText>
    </View>
  );
}
