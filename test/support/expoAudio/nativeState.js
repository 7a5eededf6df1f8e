import { Platform } from "react-native";

/** Latency of an asynchronous native call. */
const NATIVE_CALL_MS = 10;

export const IS_IOS = Platform.OS === "ios";

/** The simulated operating system and native modules. resetAudioDevice fills it. */
export const nativeState = {};

export function waitForNativeCall(latencyMs = NATIVE_CALL_MS) {
  return new Promise((resolve) => setTimeout(resolve, latencyMs));
}

/** An Expo shared object: events reach JavaScript asynchronously, and use after release throws. */
export class SharedObject {
  subscriptions = new Set();
  isReleased = false;

  addListener(eventName, listener) {
    const subscription = { eventName, listener };
    this.subscriptions.add(subscription);
    return { remove: () => this.subscriptions.delete(subscription) };
  }

  async emit(eventName, payload) {
    await Promise.resolve();
    for (const subscription of [...this.subscriptions]) {
      if (subscription.eventName === eventName) subscription.listener(payload);
    }
  }

  assertNotReleased() {
    if (this.isReleased) throw new Error("Cannot use a shared object that was already released");
  }

  release() {
    this.isReleased = true;
  }
}

/** Sets the iOS session category, which posts a route change. */
export function setCategory(category) {
  if (!IS_IOS || category === nativeState.category) return;
  nativeState.category = category;
  nativeState.routeEmitter.emit("onRouteChange", { isDeviceChange: false });
  if (category !== "record") nativeState.streams.forEach((stream) => stream.stallEngine());
}

/** Deactivates the iOS session, which halts all of its audio. */
export function deactivateSession() {
  if (!IS_IOS) return;
  nativeState.players.forEach((player) => player.setPlayWhenReady(false));
  nativeState.streams.forEach((stream) => stream.stallEngine());
}
