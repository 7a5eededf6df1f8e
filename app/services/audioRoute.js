import { AppState } from "react-native";

import { AudioRouteModule } from "../../modules/audio-route";

const UNKNOWN_ROUTE = { inputName: null, outputName: null };

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

/** AudioRoute on modules/audio-route. It observes the route for the lifetime of the app. */
export function createAudioRoute() {
  const routeListeners = new Set();
  const deviceListeners = new Set();
  let route = UNKNOWN_ROUTE;

  // iOS names no input during playback and no output during recording; `fallback` fills that side.
  function updateRoute(fallback) {
    const nativeRoute = AudioRouteModule.getRoute();
    const inputName = nativeRoute.inputName ?? fallback.inputName;
    const outputName = nativeRoute.outputName ?? fallback.outputName;
    if (inputName === route.inputName && outputName === route.outputName) return;
    route = { inputName, outputName };
    routeListeners.forEach((listener) => listener(route));
  }

  /** Reads the route again. iOS can omit events while the app or its audio session is inactive. */
  function refreshRoute() {
    updateRoute(route);
  }

  AudioRouteModule.addListener("onRouteChange", ({ isDeviceChange }) => {
    updateRoute(isDeviceChange ? UNKNOWN_ROUTE : route);
    if (isDeviceChange) deviceListeners.forEach((listener) => listener());
  });
  AppState.addEventListener("change", (appState) => {
    if (appState === "active") refreshRoute();
  });
  refreshRoute();

  return {
    /** Returns the same object until a name changes. */
    getRoute: () => route,
    /** Calls listener(route) when a name changes. Returns an unsubscribe function. */
    subscribe: (listener) => addListener(routeListeners, listener),
    /** Calls listener() when a device is connected, disconnected or selected. */
    subscribeToDeviceChanges: (listener) => addListener(deviceListeners, listener),
    refreshRoute,
  };
}
