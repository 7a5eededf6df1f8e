import { Platform } from "react-native";

import { audioDevice, resetAudioDevice } from "../../test/support/expoAudioMock";
import { createAudioServices } from "./audioServices";

jest.mock("expo-audio", () => require("../../test/support/expoAudioMock").expoAudio);
jest.mock(
  "../../modules/audio-route",
  () => require("../../test/support/expoAudioMock").audioRoute,
);

let audioIn;
let audioRoute;

async function startCapture() {
  audioIn.start({ onSamples: jest.fn(), onEnd: jest.fn() });
  await jest.advanceTimersByTimeAsync(200);
}

async function changeRoute(names) {
  audioDevice.changeRoute(names);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  resetAudioDevice();
  ({ audioIn, audioRoute } = createAudioServices());
});

test("at launch the output is known, and the input only on Android", () => {
  const inputName = Platform.OS === "android" ? "Built-in mic" : null;
  expect(audioRoute.getRoute()).toEqual({ inputName, outputName: "Speaker" });
});

test("during capture both names are known", async () => {
  await startCapture();
  expect(audioRoute.getRoute()).toEqual({ inputName: "Built-in mic", outputName: "Speaker" });
});

test("a listener receives the new route", async () => {
  const listener = jest.fn();
  audioRoute.subscribe(listener);
  await changeRoute({ outputName: "USB audio" });
  expect(listener.mock.calls).toEqual([[expect.objectContaining({ outputName: "USB audio" })]]);
});

test("an unsubscribed listener receives nothing", async () => {
  const listener = jest.fn();
  const unsubscribe = audioRoute.subscribe(listener);
  unsubscribe();
  await changeRoute({ outputName: "USB audio" });
  expect(listener).not.toHaveBeenCalled();
});

test("the route keeps its identity while its names are unchanged", async () => {
  const route = audioRoute.getRoute();
  await changeRoute({ outputName: "Speaker" });
  expect(audioRoute.getRoute()).toBe(route);
});

test("a device change during capture discards the previous output name", async () => {
  await startCapture();
  await changeRoute({ inputName: "USB audio", outputName: "USB audio" });
  expect(audioRoute.getRoute().outputName).toBe(Platform.OS === "android" ? "USB audio" : null);
});

test("a change without an event is read on foregrounding", async () => {
  audioDevice.enterBackground();
  audioDevice.configure({ route: { inputName: "USB audio", outputName: "USB audio" } });
  audioDevice.enterForeground();
  await jest.advanceTimersByTimeAsync(0);
  expect(audioRoute.getRoute().outputName).toBe("USB audio");
});
