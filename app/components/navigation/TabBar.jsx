import { View } from "react-native";
import { useRxSession } from "../../context/ReceiveProvider";
import { useIsSending } from "../../context/TransmitProvider";
import { selectIsActive } from "../../hooks/receive/rxSessionReducer";
import AppPressable from "../common/AppPressable";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import useStyles from "./TabBar.styles";

const ICONS = { Transmit: "radio-outline", Receive: "pulse-outline", Log: "albums-outline" };

export default function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const indicatorStyles = {
    Transmit: useIsSending() && styles.sendingIndicator,
    Receive: useRxSession(selectIsActive) && styles.listeningIndicator,
  };
  return (
    <View accessibilityRole="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? "accent" : "secondary";
        return (
          <AppPressable
            key={key}
            accessibilityRole="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View>
              <Icon name={ICONS[name]} size={22} tone={tone} />
              {indicatorStyles[name] && <View style={[styles.indicator, indicatorStyles[name]]} />}
            </View>
            <AppText variant="label" tone={tone} isFixedLayout>
              {name}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}
