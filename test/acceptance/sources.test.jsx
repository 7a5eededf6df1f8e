import { screen } from "@testing-library/react-native";
import { createPng } from "../support/photos";
import {
  getControl,
  performGesture,
  preparePattern,
  preparePhoto,
  selectChip,
  tapButton,
  toggleSwitch,
  typeText,
  waitForEncode,
} from "./support/actions";
import { launchApp, QUICK_SETTINGS } from "./support/launchApp";
import { formatLine, formatQuadrants, measureChannel, readDrawnImage } from "./support/pixels";

const SETTINGS = { ...QUICK_SETTINGS, headerToneEnabled: false, callsign: "N0CALL" };

function readPreview() {
  return readDrawnImage("Waterfall preview");
}

describe("photos", () => {
  test.each(["Photos", "Camera"])("%s gives an upright, unmirrored preview", async (label) => {
    await launchApp({ settings: SETTINGS });
    await tapButton(label);
    await waitForEncode();
    expect(formatQuadrants(readPreview())).toBe("#. ..");
  });

  test.each([
    ["pictureUnreadable", "Couldn't read image"],
    ["pictureAccessDenied", "Photo access needed"],
  ])("%s shows a toast and keeps the previous picture", async (faultName, expectedText) => {
    const { setFault } = await launchApp({ settings: SETTINGS });
    await preparePattern("Bars");
    setFault(faultName);
    await preparePhoto();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(formatLine(readPreview(), 0.5, 9)).toBe("#.#.#.#.#");
  });

  test("a black picture gives a message and no SEND", async () => {
    await launchApp({ settings: SETTINGS, photoBytes: createPng(1, 1, () => [0, 0, 0, 255]) });
    await preparePhoto();
    expect(screen.getByText("Picture is all black")).toBeOnTheScreen();
    expect(getControl("button", "SEND")).toBeDisabled();
  });

  test("a new picture replaces the cached WAV", async () => {
    const { fileStore } = await launchApp({ settings: SETTINGS });
    await preparePattern();
    await preparePhoto();
    expect(fileStore.listFiles("cache/")).toHaveLength(1);
  });
});

describe("text", () => {
  beforeEach(async () => {
    await launchApp({ settings: SETTINGS });
    await tapButton("Text");
  });

  test.each([
    ["CQ", "CQ DE\nN0CALL"],
    ["Report", "UR 599\nDE\nN0CALL"],
    ["73", "73 DE\nN0CALL"],
  ])("the %s template uses the saved callsign", async (label, expectedText) => {
    await tapButton(label);
    expect(screen.getByLabelText("Message")).toHaveProp("value", expectedText);
  });

  test("the live preview follows the typing", async () => {
    await typeText("Message", "T");
    expect(formatLine(readDrawnImage("Text preview"), 0.7, 3)).toBe(".#.");
  });

  test("the text is painted on the waterfall", async () => {
    await typeText("Message", "T");
    await tapButton("Use this text");
    await waitForEncode();
    expect(formatLine(readPreview(), 0.7, 3)).toBe(".#.");
  });

  test.each([
    ["a character that the font lacks", "73 日", "Glowfall can't paint: 日"],
    ["61 characters", "A".repeat(61), "Keep it to 60 characters."],
    ["five lines", "A\nB\nC\nD\nE", "Keep it to 4 lines."],
  ])("text with %s is refused with the reason", async (_, text, expectedError) => {
    await typeText("Message", text);
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getControl("button", "Use this text")).toBeDisabled();
  });

  test("closing the sheet keeps the draft", async () => {
    await typeText("Message", "QRZ");
    await tapButton("Close");
    await tapButton("Text");
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("QRZ");
  });
});

describe("Adjust", () => {
  async function openAdjust(photoBytes) {
    await launchApp({ settings: SETTINGS, photoBytes });
    await preparePhoto();
    await tapButton("Adjust");
  }

  async function finishAdjust() {
    await tapButton("Done");
    await waitForEncode();
    return readPreview();
  }

  test("Rotate turns the picture clockwise", async () => {
    await openAdjust();
    await tapButton("Rotate");
    expect(formatQuadrants(await finishAdjust())).toBe(".# ..");
  });

  test("Invert lights a dark logo and leaves its transparent background silent", async () => {
    await openAdjust(createPng(80, 64, (x, y) => [0, 0, 0, x >= 40 && y >= 32 ? 255 : 0]));
    await toggleSwitch("Invert");
    expect(formatQuadrants(await finishAdjust())).toBe(".. .#");
  });

  test("FILL removes the letterbox of a portrait", async () => {
    await openAdjust(createPng(20, 64, () => [255, 255, 255, 255]));
    expect(formatLine(readPreview(), 0.5, 3)).toBe(".#.");
    await selectChip("Framing FILL");
    expect(formatLine(await finishAdjust(), 0.5, 3)).toBe("###");
  });

  test("pinch and pan choose the part that fills the frame", async () => {
    await openAdjust();
    await selectChip("Framing FILL");
    await performGesture("framing-pinch", { scale: 2 });
    await performGesture("framing-pan", { translationX: 400, translationY: 400 });
    expect(formatQuadrants(await finishAdjust())).toBe("## ##");
  });

  test("Contrast stretches a dim picture to white", async () => {
    await openAdjust(createPng(80, 64, (x) => [...Array(3).fill(x < 40 ? 20 : 120), 255]));
    await toggleSwitch("Contrast");
    expect(measureChannel(readDrawnImage("Adjusted picture"), 0.75, 0.5)).toBeGreaterThan(250);
  });

  test("Callsign paints a caption along the bottom", async () => {
    await openAdjust();
    await toggleSwitch("Callsign");
    expect(formatLine(await finishAdjust(), 0.87, 20)).toContain("#");
  });
});
