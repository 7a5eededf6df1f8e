import { FlatList } from "react-native";
import AppText from "../components/common/AppText";
import { StackScreen, useScrollContentStyle } from "../components/navigation/Screen";
import CaptureCard from "../components/receive/CaptureCard";
import { useCaptures } from "../context/ReceiveProvider";

export default function CapturesScreen() {
  const captures = useCaptures();
  const contentStyle = useScrollContentStyle();
  return (
    <StackScreen title="Pictures">
      <FlatList
        data={captures}
        renderItem={({ item }) => <CaptureCard capture={item} />}
        ListHeaderComponent={
          <AppText variant="caption" tone="secondary">
            Unsaved pictures are lost when Glowfall closes.
          </AppText>
        }
        initialNumToRender={2}
        windowSize={3}
        contentContainerStyle={contentStyle}
      />
    </StackScreen>
  );
}
