import { screen } from "@testing-library/react-native";
import { getControl, openTab, selectChip, tapButton, typeText } from "./support/actions";
import { launchApp } from "./support/launchApp";

describe("the intro", () => {
  let app;

  beforeEach(async () => {
    app = await launchApp({ settings: null });
    await tapButton("Continue");
  });

  async function finishIntro(encoderLabel, callsign = "") {
    await selectChip(encoderLabel);
    await tapButton("Continue");
    await typeText("Callsign", callsign);
    await tapButton("Get started");
  }

  test("preselects neither encoder", () => {
    expect(screen.queryByRole("radio", { checked: true })).toBeNull();
  });

  test("Enhanced turns on Enhance and AUTO", async () => {
    await finishIntro("Enhanced");
    expect(getControl("switch", "Enhance")).toBeChecked();
    await openTab("Receive");
    expect(getControl("switch", "Auto contrast")).toBeChecked();
  });

  test("Classic leaves Enhance off", async () => {
    await finishIntro("Classic");
    expect(getControl("switch", "Enhance")).not.toBeChecked();
  });

  test("Skip ignores an unconfirmed choice", async () => {
    await selectChip("Enhanced");
    await tapButton("Skip");
    expect(getControl("switch", "Enhance")).not.toBeChecked();
  });

  test("the callsign is saved", async () => {
    await finishIntro("Classic", "n0call");
    await tapButton("Settings");
    expect(screen.getByText("N0CALL")).toBeOnTheScreen();
  });

  test("does not return after a relaunch", async () => {
    await tapButton("Skip");
    await app.relaunchApp();
    expect(getControl("header", "Transmit")).toBeOnTheScreen();
  });
});
