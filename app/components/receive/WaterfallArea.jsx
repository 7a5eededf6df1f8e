import * as Linking from "expo-linking";
import { useEffect } from "react";
import { View } from "react-native";
import { useReception, useRxSession, useWaterfallView } from "../../context/ReceiveProvider";
import { selectIsActive } from "../../hooks/receive/rxSessionReducer";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import Button from "../common/Button";
import EmptyState from "../common/EmptyState";
import Graticule from "../crt/Graticule";
import LiveWaterfall from "./LiveWaterfall";
import styles from "./WaterfallArea.styles";

function WaterfallContent({ viewHeight }) {
  const hasRows = useWaterfallView((view) => view.rowCount > 0);
  const isActive = useRxSession(selectIsActive);
  const isDenied = useRxSession((session) => session.inputEnd?.reason === "denied");

  if (isDenied) {
    return (
      <EmptyState
        tone="warning"
        title="Microphone is off"
        message="Allow it so that Glowfall can hear your radio, then tap START."
      >
        <Button label="Open Settings" onPress={() => Linking.openSettings()} />
      </EmptyState>
    );
  }
  if (hasRows || isActive) return <LiveWaterfall viewHeight={viewHeight} />;
  return (
    <EmptyState
      icon="pulse-outline"
      title="No signal"
      message="Hold the phone near the radio's speaker, or connect an audio cable."
    />
  );
}

export default function WaterfallArea() {
  const { waterfall } = useReception();
  const [size, handleLayout] = useLayoutSize();

  useEffect(() => {
    if (size) waterfall.setViewAspectRatio(size.width / size.height);
  }, [size, waterfall]);

  return (
    <View onLayout={handleLayout} style={styles.area}>
      <Graticule />
      <WaterfallContent viewHeight={size?.height} />
    </View>
  );
}
