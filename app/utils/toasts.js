import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

export const STORAGE_ADVICE = "Your phone's storage may be full. Free some space and try again.";

const VISIBILITY_TIMES_MS = { success: 2500, error: 6000 };

function showToast(type, title, message) {
  Toast.show({ type, text1: title, text2: message, visibilityTime: VISIBILITY_TIMES_MS[type] });
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}

export function showSuccessToast(title, message) {
  showToast("success", title, message);
}

export function showErrorToast(title, message) {
  showToast("error", title, message);
}
