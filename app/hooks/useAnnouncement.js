import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader speak `message` when it changes on the focused screen. */
export function useAnnouncement(message) {
  const isFocused = useIsFocused();
  const previousMessageRef = useRef(message);

  useEffect(() => {
    if (isFocused && message !== previousMessageRef.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessageRef.current = message;
  }, [isFocused, message]);
}
