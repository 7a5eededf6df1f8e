import { View } from "react-native";
import Svg, { G } from "react-native-svg";
import { useTheme } from "../../theme/themes";
import AppText from "../common/AppText";
import Card from "../common/Card";
import useStyles from "./GuideCard.styles";

export default function GuideCard({ Drawing, title, text, children }) {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Card isPadded>
      <View aria-hidden style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox="0 0 320 110">
          <G
            fill="none"
            stroke={theme.accent}
            strokeWidth={1.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Drawing />
          </G>
        </Svg>
      </View>
      <AppText accessibilityRole="header" variant="heading">
        {title}
      </AppText>
      <AppText tone="secondary">{text}</AppText>
      {children}
    </Card>
  );
}
