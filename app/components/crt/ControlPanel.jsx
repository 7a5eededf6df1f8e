import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import Icon from "../common/Icon";
import styles from "./ControlPanel.styles";

/** Hidden content of up to this height is rounding or padding. */
const SCROLL_TOLERANCE = 4;

/** The controls under the CRT. They scroll, with a cue, once the CRT is at its minimum height. */
export default function ControlPanel({ children }) {
  const [size, handleLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const isScrollable = size !== null && contentHeight - size.height > SCROLL_TOLERANCE;

  function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    setIsAtEnd(contentOffset.y + layoutMeasurement.height > contentHeight - SCROLL_TOLERANCE);
  }

  return (
    <View onLayout={handleLayout} style={styles.panel}>
      <ScrollView
        alwaysBounceVertical={false}
        // Sheets are its React children, so it would otherwise take their first tap after typing.
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(_, height) => setContentHeight(height)}
        onScroll={handleScroll}
        scrollEventThrottle={50}
        style={styles.panel}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {isScrollable && (
        <View style={styles.cue}>
          <Icon name={isAtEnd ? "chevron-up" : "chevron-down"} size={12} tone="secondary" />
        </View>
      )}
    </View>
  );
}
