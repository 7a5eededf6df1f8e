import { screen } from "@testing-library/react-native";
import packageJson from "../../package.json";
import {
  advanceTime,
  getControl,
  moveSlider,
  selectChip,
  tapButton,
  toggleSwitch,
  typeText,
} from "./support/actions";
import { launchApp } from "./support/launchApp";

describe("Settings", () => {
  let app;

  beforeEach(async () => {
    app = await launchApp();
    await tapButton("Settings");
  });

  async function saveCallsign(text) {
    await typeText("Callsign", text);
    await tapButton("Save");
  }

  test("the theme applies at once", async () => {
    await selectChip("Amber");
    expect(getControl("header", "Settings")).toHaveStyle({ color: "#ffaa00" });
  });

  test("a header under 600 ms warns that it may not be detected", async () => {
    await moveSlider("Length", 250);
    expect(screen.getByText("Below 600 ms, receivers may not detect it")).toBeOnTheScreen();
  });

  test("the header length counts in the airtime", async () => {
    await moveSlider("Length", 1700);
    await tapButton("Back");
    expect(getControl("radio", "Resolution QUICK, 4.7 s")).toBeOnTheScreen();
  });

  test("a callsign is accepted as people type it", async () => {
    await tapButton("Callsign");
    await saveCallsign(" nøcall /p");
    expect(screen.getByText("N0CALL/P")).toBeOnTheScreen();
  });

  test("an invalid callsign is refused beside the field", async () => {
    await tapButton("Callsign");
    await saveCallsign("hello!");
    expect(screen.getByText(/^Use letters and at least one digit/)).toBeOnTheScreen();
  });

  test("Morse ID asks for a missing callsign, then turns on", async () => {
    await toggleSwitch("Morse ID");
    await saveCallsign("N0CALL");
    expect(getControl("switch", "Morse ID")).toBeChecked();
  });

  test("a setting that cannot be stored is reported", async () => {
    app.setFault("diskFull");
    await toggleSwitch("Flip");
    await advanceTime(500);
    expect(screen.getByText("Couldn't save settings")).toBeOnTheScreen();
  });

  test("About shows the version", async () => {
    await tapButton("About");
    expect(screen.getByText(`Version ${packageJson.version}`)).toBeOnTheScreen();
  });

  test("the volume guidance advises Do Not Disturb", async () => {
    await tapButton("Output volume");
    expect(screen.getByText("Turn on Do Not Disturb")).toBeOnTheScreen();
  });

  test("the guide opens", async () => {
    await tapButton("Guide");
    expect(getControl("header", "Speaker to microphone")).toBeOnTheScreen();
  });
});
