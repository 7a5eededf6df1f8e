import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { advanceTime, openTab, preparePattern, startSending, tapButton } from "./support/actions";
import { launchApp, QUICK_SETTINGS } from "./support/launchApp";

test("a screen reader hears each status of a send once, without timer ticks", async () => {
  await launchApp({ settings: QUICK_SETTINGS });
  await preparePattern();
  await startSending();
  for (let second = 0; second < 4; second++) await advanceTime(1000);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    "Encoding",
    "Ready — 3.5 s",
    "Sending",
    "Ready — 3.5 s",
  ]);
});

describe("a render error while sending", () => {
  let app;

  beforeEach(async () => {
    app = await launchApp({ settings: QUICK_SETTINGS });
    await preparePattern();
    await startSending();
    const consoleSpy = jest.spyOn(console, "error").mockImplementation(() => {});
    const routeSpy = jest.spyOn(app.audioRoute, "getRoute").mockReturnValue(null);
    await openTab("Receive");
    routeSpy.mockRestore();
    consoleSpy.mockRestore();
  });

  test("stops playback", () => {
    expect(app.audioOut.isPlaying()).toBe(false);
  });

  test("offers a restart", async () => {
    await tapButton("Restart Glowfall");
    expect(screen.getByText("Choose a picture")).toBeOnTheScreen();
  });
});

test("no control on the tabs or in Settings makes an Android touch sound", async () => {
  await launchApp();
  await openTab("Receive");
  await openTab("Log");
  await tapButton("Settings");
  const pressables = screen.UNSAFE_root.findAll((node) => node.type.name === "Pressable");
  expect(pressables.length).toBeGreaterThan(40);
  expect(pressables.filter(({ props }) => !props.android_disableSound)).toHaveLength(0);
});
