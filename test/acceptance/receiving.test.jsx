import { screen } from "@testing-library/react-native";
import {
  advanceTime,
  getControl,
  loopBack,
  moveSlider,
  openTab,
  performGesture,
  preparePhoto,
  selectChip,
  startReceiving,
  tapButton,
  toggleSwitch,
} from "./support/actions";
import { launchApp, QUICK_SETTINGS } from "./support/launchApp";
import { listLogPngs } from "./support/logEntries";
import { decodePng, formatLine, measureChannel, readDrawnImage } from "./support/pixels";

function readWaterfall() {
  return readDrawnImage("Waterfall");
}

describe("a received QUICK photo in the 5 s view", () => {
  /** Heights of the picture's top and bottom halves, as fractions of the view. */
  const TOP_Y = 0.14;
  const BOTTOM_Y = 0.42;
  const measureBrightPart = (channel) => measureChannel(readWaterfall(), 0.25, TOP_Y, channel);

  beforeEach(async () => {
    await launchApp({ settings: { ...QUICK_SETTINGS, palette: "grey" } });
    await preparePhoto();
    await loopBack(4600);
    await selectChip("Time in view 5 s");
  });

  test("is upright and unmirrored", () => {
    expect([TOP_Y, BOTTOM_Y].map((y) => formatLine(readWaterfall(), y, 2))).toEqual(["#.", ".."]);
  });

  test("20 dB of gain brightens the stored rows by a fifth of the scale", async () => {
    const initialLevel = measureBrightPart();
    await moveSlider("Gain", 40);
    expect((measureBrightPart() - initialLevel) / 255).toBeCloseTo(0.2, 2);
  });

  test("AUTO raises the contrast between the bright and the dark part", async () => {
    const measureContrast = () =>
      measureBrightPart() - measureChannel(readWaterfall(), 0.75, TOP_Y);
    const initialContrast = measureContrast();
    await toggleSwitch("Auto contrast");
    expect(measureContrast()).toBeGreaterThan(1.3 * initialContrast);
  });

  test("gain still applies with AUTO", async () => {
    await toggleSwitch("Auto contrast");
    const initialLevel = measureBrightPart();
    await moveSlider("Gain", 10);
    expect(measureBrightPart()).toBeLessThan(initialLevel - 40);
  });

  test("the phosphor palette recolours it green", async () => {
    await tapButton("Settings");
    await selectChip("Phosphor");
    await tapButton("Back");
    expect(measureBrightPart(1)).toBeGreaterThan(2 * measureBrightPart(0));
  });

  test("a drag brings it back after it has left the view", async () => {
    await advanceTime(6000);
    expect(formatLine(readWaterfall(), 0.2, 2)).toBe("..");
    await performGesture("waterfall-drag", { translationY: -1000 });
    expect(formatLine(readWaterfall(), 0.2, 2)).toBe("#.");
  });

  test("a view that was dragged back stays still as rows arrive", async () => {
    await advanceTime(6000);
    await performGesture("waterfall-drag", { translationY: -1000 });
    await advanceTime(3000);
    expect(formatLine(readWaterfall(), 0.2, 2)).toBe("#.");
  });
});

test("new rows do not re-render the screen's controls", async () => {
  await launchApp();
  await startReceiving(2000);
  const listControlProps = () =>
    screen.getAllByRole(/button|radio|switch|tab/).map(({ props }) => props);
  const initialProps = listControlProps();
  await advanceTime(500);
  expect(listControlProps().filter((props, index) => props !== initialProps[index])).toEqual([]);
});

test("the trace follows the newest row", async () => {
  await launchApp();
  await startReceiving(500);
  const readTrace = () =>
    screen.getByTestId("spectrum-trace", { includeHiddenElements: true }).props.d;
  const initialTrace = readTrace();
  await advanceTime(200);
  expect(readTrace()).not.toBe(initialTrace);
});

test.each([
  ["inputClips", "Too loud"],
  ["inputSilent", "No sound"],
  ["microphoneBusy", "Microphone unavailable"],
])("%s shows as %s", async (faultName, expectedText) => {
  const { setFault } = await launchApp();
  setFault(faultName);
  await startReceiving(1300);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe("Save", () => {
  test("is disabled below 10 rows", async () => {
    await launchApp();
    await startReceiving(800);
    expect(getControl("button", "Save")).toBeDisabled();
  });

  test("writes a PNG that is 512 wide, with the proportions on screen", async () => {
    const { fileStore } = await launchApp();
    await startReceiving(6000);
    await selectChip("Time in view 5 s");
    await tapButton("Save");
    const { width, height } = decodePng(fileStore.readFile(listLogPngs(fileStore)[0]));
    expect([width, height]).toEqual([512, 427]);
  });

  test("on a full disk shows an error and stores nothing", async () => {
    const { fileStore, setFault } = await launchApp();
    await startReceiving(2000);
    setFault("diskFull");
    await tapButton("Save");
    expect(screen.getByText("Couldn't save the picture")).toBeOnTheScreen();
    expect(fileStore.listFiles("documents/log")).toEqual([]);
  });
});

test("START with an unchanged range keeps the rows", async () => {
  await launchApp();
  await startReceiving(2000);
  await tapButton("STOP");
  await tapButton("START");
  expect(getControl("button", "Save")).toBeEnabled();
});

describe("after a range change", () => {
  let app;

  beforeEach(async () => {
    app = await launchApp();
    await startReceiving(2000);
    await tapButton("STOP");
    await openTab("Transmit");
    await selectChip("Range NARROW");
    await openTab("Receive");
  });

  test("the rows keep their own range", () => {
    expect(screen.getByLabelText("Frequency axis, 200–2,800 Hz")).toBeOnTheScreen();
  });

  test("START saves the rows on request, under their own range", async () => {
    await tapButton("START");
    await tapButton("Save and start");
    await openTab("Log");
    expect(screen.getByText("200–2,800 Hz")).toBeOnTheScreen();
  });

  test("START applies the new range once the rows are cleared", async () => {
    await tapButton("START");
    await tapButton("Clear and start");
    await advanceTime(500);
    expect(screen.getByLabelText("Frequency axis, 500–2,500 Hz")).toBeOnTheScreen();
  });

  test("a failed save keeps the rows", async () => {
    await advanceTime(500);
    app.setFault("diskFull");
    await tapButton("START");
    await tapButton("Save and start");
    expect(getControl("button", "Save")).toBeEnabled();
  });
});
