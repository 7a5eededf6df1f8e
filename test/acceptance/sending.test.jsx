import { screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import {
  advanceTime,
  choosePattern,
  getControl,
  openTab,
  preparePattern,
  selectChip,
  startReceiving,
  startSending,
  tapButton,
  tapControl,
  VIEW_SIZE,
  waitForEncode,
} from "./support/actions";
import { launchApp, QUICK_SETTINGS } from "./support/launchApp";

describe("while sending", () => {
  let app;

  beforeEach(async () => {
    app = await launchApp({ settings: QUICK_SETTINGS });
    await preparePattern();
    await startSending();
  });

  test("the timer follows playback", async () => {
    await advanceTime(1000);
    expect(screen.getByText("Sending 1.1 / 3.5 s")).toBeOnTheScreen();
  });

  test("the cursor is halfway down at half of the send time", async () => {
    await advanceTime(1600);
    const [{ translateY }] = getAnimatedStyle(screen.getByTestId("send-cursor")).transform;
    expect(translateY / VIEW_SIZE.height).toBeCloseTo(0.5, 1);
  });

  test("STOP ends playback at once", async () => {
    await tapButton("STOP");
    expect(app.audioOut.isPlaying()).toBe(false);
  });

  test("the timer restarts from zero after STOP", async () => {
    await advanceTime(1000);
    await tapButton("STOP");
    await tapButton("SEND");
    expect(screen.getByText("Sending 0.0 / 3.5 s")).toBeOnTheScreen();
  });

  test("the status returns to Ready at the end", async () => {
    await advanceTime(3500);
    expect(screen.getByText("Ready — 3.5 s")).toBeOnTheScreen();
  });

  test("only STOP and Settings are enabled on Transmit", () => {
    const controls = screen.getAllByRole(/button|switch|radio|adjustable/, { disabled: false });
    expect(controls.map(({ props }) => props.accessibilityLabel)).toEqual(["Settings", "STOP"]);
  });

  test.each(["Header tone", "Sideband LSB", "Flip", "VOX hold", "Callsign", "Morse ID", "Length"])(
    "the setting %s is disabled",
    async (label) => {
      await tapButton("Settings");
      expect(screen.getByLabelText(label)).toBeDisabled();
    },
  );

  test.each(["Receive", "Log"])("one tap on %s stops playback", async (tabName) => {
    await openTab(tabName);
    await tapButton("Stop sending");
    expect(app.audioOut.isPlaying()).toBe(false);
  });

  test("START is disabled", async () => {
    await openTab("Receive");
    expect(getControl("button", "START")).toBeDisabled();
  });
});

describe("SEND while receiving", () => {
  let app;

  beforeEach(async () => {
    app = await launchApp({ settings: QUICK_SETTINGS });
    await preparePattern();
    await startReceiving(2000);
    await openTab("Transmit");
    await startSending();
  });

  test("stops the input", () => {
    expect(app.audioIn.isRecording()).toBe(false);
  });

  test("keeps the received rows", async () => {
    await openTab("Receive");
    expect(getControl("button", "Save")).toBeEnabled();
  });
});

describe("a queued SEND", () => {
  let app;

  beforeEach(async () => {
    app = await launchApp({ settings: QUICK_SETTINGS });
    await preparePattern();
    await selectChip("Resolution STANDARD");
    await tapButton("SEND");
  });

  test("shows in the status", () => {
    expect(screen.getByText("Encoding 0% — send queued")).toBeOnTheScreen();
  });

  test("sends the new audio, not the previous one", async () => {
    await waitForEncode();
    expect(screen.getByText(/^Sending .* 11\.7 s$/)).toBeOnTheScreen();
  });

  test.each([
    ["a second tap", () => tapButton("Cancel queued send")],
    ["an input change", () => selectChip("Range NARROW")],
    ["opening a sheet", () => tapButton("Adjust")],
  ])("is dropped by %s", async (_, performAction) => {
    await performAction();
    await advanceTime(2000);
    expect(app.audioOut.playedWavs).toHaveLength(0);
  });

  test("is dropped by an encode error", async () => {
    app.setFault("diskFull");
    await waitForEncode();
    app.setFault("diskFull", false);
    await tapButton("Try again");
    await advanceTime(2000);
    expect(app.audioOut.playedWavs).toHaveLength(0);
  });
});

describe("the licence reminder", () => {
  const TITLE = "Licensed frequencies only";
  let app;

  beforeEach(async () => {
    app = await launchApp({ settings: { resolution: "QUICK" } });
    await choosePattern();
    await tapButton("SEND");
  });

  async function confirmAndStop() {
    await tapButton("Send");
    await waitForEncode();
    await tapButton("STOP");
  }

  test("Cancel sends nothing", async () => {
    await tapButton("Cancel");
    await advanceTime(2000);
    expect(app.audioOut.playedWavs).toHaveLength(0);
  });

  test("is shown once per session", async () => {
    await confirmAndStop();
    await tapButton("SEND");
    expect(screen.queryByText(TITLE)).toBeNull();
  });

  test("returns after a relaunch", async () => {
    await confirmAndStop();
    await app.relaunchApp();
    await choosePattern();
    await tapButton("SEND");
    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  test("stays hidden after a relaunch with Don't show again", async () => {
    await tapControl("checkbox", "Don't show again");
    await confirmAndStop();
    await app.relaunchApp();
    await choosePattern();
    await tapButton("SEND");
    expect(screen.queryByText(TITLE)).toBeNull();
  });

  test("returns after Reset in Settings", async () => {
    await tapControl("checkbox", "Don't show again");
    await confirmAndStop();
    await tapButton("Settings");
    await tapButton("Licence reminder");
    await tapButton("Back");
    await tapButton("SEND");
    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });
});

describe("a send of over three minutes", () => {
  beforeEach(async () => {
    await launchApp({
      settings: { licenceAckHidden: true, resolution: "SLOW", fMinHz: 1500, fMaxHz: 2300 },
    });
    await choosePattern();
    await tapButton("SEND");
  });

  test("asks first", () => {
    expect(screen.getByText("Send for 5 min 50 s?")).toBeOnTheScreen();
  });

  test("is queued once confirmed", async () => {
    await tapButton("Send anyway");
    expect(screen.getByText(/send queued/)).toBeOnTheScreen();
  });
});
