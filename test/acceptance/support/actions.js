import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

/** Jest has no layout engine, so every measured view gets this size. */
export const VIEW_SIZE = { width: 360, height: 300 };

const ENCODE_TIME_MS = 500;
const measuredViews = new WeakSet();

function findUnmeasuredView() {
  const isUnmeasured = (node) =>
    node.type === "View" && node.props.onLayout && !measuredViews.has(node);
  return screen.UNSAFE_root.findAll(isUnmeasured)[0];
}

async function measureViews() {
  for (let view = findUnmeasuredView(); view; view = findUnmeasuredView()) {
    measuredViews.add(view);
    await act(async () =>
      view.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, ...VIEW_SIZE } }, persist() {} }),
    );
  }
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await measureViews();
}

export function getControl(role, name) {
  return screen.getByRole(role, { name });
}

export async function tapControl(role, name) {
  fireEvent.press(getControl(role, name));
  await advanceTime(1);
}

export function tapButton(name) {
  return tapControl("button", name);
}

export function openTab(name) {
  return tapControl("tab", name);
}

export function toggleSwitch(name) {
  return tapControl("switch", name);
}

export function selectChip(namePrefix) {
  return tapControl("radio", new RegExp(`^${namePrefix}`));
}

export async function typeText(label, text) {
  fireEvent.changeText(
    screen.getAllByLabelText(label).find((node) => node.type === "TextInput"),
    text,
  );
  await advanceTime(1);
}

/** `offset` is the distance from the slider's minimum. */
export async function moveSlider(label, offset) {
  fireEvent(screen.getByLabelText(label), "valueChange", offset);
  await advanceTime(1);
}

/** Performs one whole gesture whose last event has the given fields. */
export async function performGesture(testId, fields) {
  const events = [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { state: State.ACTIVE, ...fields },
    { state: State.END },
  ];
  const initialFields = { translationX: 0, translationY: 0, scale: 1 };
  act(() =>
    fireGestureHandler(
      getByGestureTestId(testId),
      events.map((event) => ({ ...fields, ...initialFields, ...event })),
    ),
  );
  await advanceTime(1);
}

export function waitForEncode() {
  return advanceTime(ENCODE_TIME_MS);
}

export async function choosePattern(label = "Bars") {
  await tapButton("Pattern");
  await selectChip(label);
}

export async function preparePattern(label) {
  await choosePattern(label);
  await waitForEncode();
}

export async function preparePhoto() {
  await tapButton("Photos");
  await waitForEncode();
}

/** Taps SEND and waits until playback has started. */
export async function startSending() {
  await tapButton("SEND");
  await advanceTime(200);
}

export async function startReceiving(durationMs) {
  await openTab("Receive");
  await tapButton("START");
  await advanceTime(durationMs);
}

/** Sends the prepared picture, then receives it: the AudioIn stand-in replays the last send. */
export async function loopBack(durationMs) {
  await startSending();
  await tapButton("STOP");
  await startReceiving(durationMs);
}
