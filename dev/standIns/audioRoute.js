const BUILT_IN_ROUTE = { inputName: "Built-in mic", outputName: "Speaker" };
const CABLE_ROUTE = { inputName: "USB audio", outputName: "USB audio" };

export function createFakeAudioRoute() {
  const listeners = new Set();
  let route = BUILT_IN_ROUTE;

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    getRoute: () => route,
    subscribe,
    subscribeToDeviceChanges: subscribe,
    toggleCable() {
      route = route === BUILT_IN_ROUTE ? CABLE_ROUTE : BUILT_IN_ROUTE;
      listeners.forEach((listener) => listener(route));
    },
  };
}
