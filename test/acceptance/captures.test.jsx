import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  advanceTime,
  getControl,
  loopBack,
  openTab,
  preparePattern,
  preparePhoto,
  selectChip,
  startReceiving,
  tapButton,
  toggleSwitch,
} from "./support/actions";
import { launchApp, QUICK_SETTINGS } from "./support/launchApp";
import { listLogPngs } from "./support/logEntries";
import { decodePng, formatQuadrants, readDrawnImage } from "./support/pixels";

const SETTINGS = { ...QUICK_SETTINGS, palette: "grey" };
/** The stand-in's lead-in, the header tone, a QUICK picture and a margin. */
const QUICK_RECEPTION_MS = 6500;

describe("a captured picture", () => {
  let app;

  beforeEach(async () => {
    app = await launchApp({ settings: SETTINGS });
    await preparePhoto();
    await loopBack(QUICK_RECEPTION_MS);
  });

  test("returns the status to Listening", () => {
    expect(screen.getByText("Listening")).toBeOnTheScreen();
  });

  test("is upright and cropped to the picture", async () => {
    await tapButton("Last picture");
    expect(formatQuadrants(readDrawnImage("Captured picture"))).toBe("#. ..");
  });

  test("has the inferred preset selected", async () => {
    await tapButton("Last picture");
    expect(getControl("radio", "Preset QUICK")).toBeChecked();
  });

  test.each([
    ["Mirror", ".# .."],
    ["Flip", ".. #."],
  ])("is saved with %s applied", async (label, expectedQuadrants) => {
    await tapButton("Last picture");
    await toggleSwitch(label);
    await tapButton("Save to log");
    const savedImage = decodePng(app.fileStore.readFile(listLogPngs(app.fileStore)[0]));
    expect(formatQuadrants(savedImage)).toBe(expectedQuadrants);
  });

  test("is saved with the proportions of a corrected preset", async () => {
    await tapButton("Last picture");
    await selectChip("Preset DETAIL");
    await tapButton("Save to log");
    await tapButton("Back");
    await openTab("Log");
    expect(screen.getByText(/512×307/)).toBeOnTheScreen();
  });

  test("stays saved when its recording ends", async () => {
    await tapButton("Last picture");
    await tapButton("Save to log");
    act(() => app.interruptAudio("system"));
    await advanceTime(100);
    expect(getControl("button", "In the log")).toBeDisabled();
  });

  test("is not replaced by the next one", async () => {
    await tapButton("STOP");
    await startReceiving(QUICK_RECEPTION_MS);
    await tapButton("Last picture");
    expect(screen.getAllByLabelText("Captured picture")).toHaveLength(2);
  });

  test("is not logged without auto-save", async () => {
    await tapButton("STOP");
    await advanceTime(100);
    expect(listLogPngs(app.fileStore)).toEqual([]);
  });
});

test("auto-save logs a picture when its recording ends", async () => {
  const { fileStore } = await launchApp({ settings: { ...SETTINGS, autoSaveEnabled: true } });
  await preparePhoto();
  await loopBack(QUICK_RECEPTION_MS);
  expect(listLogPngs(fileStore)).toHaveLength(0);
  await tapButton("STOP");
  await advanceTime(100);
  expect(listLogPngs(fileStore)).toHaveLength(1);
});

test("an interruption keeps the part received", async () => {
  const { interruptAudio } = await launchApp({ settings: SETTINGS });
  await preparePattern();
  await loopBack(3500);
  act(() => interruptAudio("system"));
  await advanceTime(100);
  await tapButton("Last picture");
  expect(screen.getByText("Only part of this picture was received.")).toBeOnTheScreen();
});

describe("a recording", () => {
  async function openRecording() {
    await openTab("Receive");
    await tapButton("Open a recording");
    await advanceTime(100);
  }

  function createRecordingSource(fileFields) {
    const file = { name: "test.wav", close: jest.fn(), ...fileFields };
    return { file, pickRecording: async () => ({ status: "picked", file }) };
  }

  test("gives its picture faster than real time", async () => {
    await launchApp({ settings: SETTINGS });
    await openRecording();
    await tapButton("Last picture");
    expect(formatQuadrants(readDrawnImage("Captured picture"))).toBe("#. ..");
  });

  test("can be cancelled", async () => {
    await launchApp();
    await openTab("Receive");
    await act(async () => fireEvent.press(getControl("button", "Open a recording")));
    await tapButton("CANCEL");
    await advanceTime(100);
    expect(getControl("button", "Last picture")).toBeDisabled();
  });

  test("that is not a WAV names the cause", async () => {
    const { setFault } = await launchApp();
    setFault("recordingUnreadable");
    await openRecording();
    expect(screen.getByText("It isn't a WAV file. Convert it to WAV first.")).toBeOnTheScreen();
  });

  test("over 100 MB names the cause", async () => {
    await launchApp({ services: { recordingSource: createRecordingSource({ sizeBytes: 200e6 }) } });
    await openRecording();
    expect(screen.getByText(/over 100 MB/)).toBeOnTheScreen();
  });

  test("that is refused is closed", async () => {
    const recordingSource = createRecordingSource({ sizeBytes: 200e6 });
    await launchApp({ services: { recordingSource } });
    await openRecording();
    expect(recordingSource.file.close).toHaveBeenCalledTimes(1);
  });

  test("that is refused leaves the received rows", async () => {
    const { setFault } = await launchApp();
    await startReceiving(2000);
    setFault("recordingUnreadable");
    await openRecording();
    expect(getControl("button", "Save")).toBeEnabled();
  });
});
