import { fireEvent, screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import { LOG_INDEX_PATH } from "../../app/storage/logPaths";
import {
  advanceTime,
  getControl,
  openTab,
  performGesture,
  tapButton,
  typeText,
  VIEW_SIZE,
} from "./support/actions";
import { launchApp } from "./support/launchApp";
import { createFileStoreWithEntries, launchAtLogDetail, listLogPngs } from "./support/logEntries";

describe("the Log", () => {
  test("a row has the dimensions, the range and the duration", async () => {
    await launchApp({ fileStore: await createFileStoreWithEntries(1) });
    await openTab("Log");
    expect(getControl("button", /512×384, 500–2,500 Hz, 11\.7 s/)).toBeOnTheScreen();
  });

  test("only the first rows of a long log are rendered", async () => {
    await launchApp({ fileStore: await createFileStoreWithEntries(200) });
    await openTab("Log");
    expect(screen.getAllByText("Field day").length).toBeLessThan(30);
  });

  test("an unreadable index is reported, and its pictures stay reachable", async () => {
    const fileStore = await createFileStoreWithEntries(2);
    fileStore.putFile(LOG_INDEX_PATH, "{");
    await launchApp({ fileStore });
    await openTab("Log");
    expect(screen.getByText("The log had to be rebuilt")).toBeOnTheScreen();
    expect(screen.getAllByText("Recovered picture")).toHaveLength(2);
  });

  test("a failed load can be retried", async () => {
    const fileStore = await createFileStoreWithEntries(1);
    jest.spyOn(fileStore, "listDirectory").mockRejectedValueOnce(new Error("EIO"));
    await launchApp({ fileStore });
    await openTab("Log");
    await tapButton("Try again");
    expect(screen.getByText("Field day")).toBeOnTheScreen();
  });
});

describe("Log Detail", () => {
  let app;

  beforeEach(async () => {
    app = await launchAtLogDetail();
  });

  async function readZoomTransform() {
    await advanceTime(500);
    return Object.assign({}, ...getAnimatedStyle(screen.getByTestId("zoom-content")).transform);
  }

  test("it shows the time in UTC", () => {
    expect(screen.getByLabelText("UTC, 19:32:08, 2027-01-08")).toBeOnTheScreen();
  });

  test("a name edit survives going back and a relaunch", async () => {
    await typeText("Name", "Полевой день 📻");
    await tapButton("Back");
    await app.relaunchApp();
    await openTab("Log");
    expect(screen.getByText("Полевой день 📻")).toBeOnTheScreen();
  });

  test("the name holds 60 characters, counting an emoji as one", async () => {
    await typeText("Name", "📻".repeat(61));
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("📻".repeat(60));
  });

  test("a name that cannot be saved is reported", async () => {
    app.setFault("diskFull");
    await typeText("Name", "Contest");
    await tapButton("Back");
    expect(screen.getByText("Couldn't save the name")).toBeOnTheScreen();
  });

  test("a name cannot move the shared file out of its directory", async () => {
    await typeText("Name", "../../documents/settings");
    await tapButton("Share");
    expect(app.fileStore.listFiles("cache/")).toEqual([
      expect.stringMatching(/^cache\/shared\/[^/]+\.png$/),
    ]);
  });

  test("a double tap zooms in", async () => {
    await performGesture("zoom-double-tap", { x: VIEW_SIZE.width / 2, y: VIEW_SIZE.height / 2 });
    expect(await readZoomTransform()).toEqual({ scale: 3, translateX: 0, translateY: 0 });
  });

  test("a pinch keeps the point under the fingers in place", async () => {
    await performGesture("zoom-pinch", { scale: 2, focalX: 0, focalY: 0 });
    expect(await readZoomTransform()).toEqual({
      scale: 2,
      translateX: VIEW_SIZE.width / 2,
      translateY: VIEW_SIZE.height / 2,
    });
  });

  test("a pan stops at the edge of the picture", async () => {
    await performGesture("zoom-pinch", { scale: 2, focalX: 0, focalY: 0 });
    await performGesture("zoom-pan", { translationX: -5000 });
    expect((await readZoomTransform()).translateX).toBe(-VIEW_SIZE.width / 2);
  });

  describe("with a missing PNG", () => {
    beforeEach(() => {
      app.fileStore.removeFile(listLogPngs(app.fileStore)[0]);
      fireEvent(screen.getByLabelText("Saved picture"), "error", {
        nativeEvent: { error: "ENOENT" },
      });
    });

    test("it shows a placeholder", () => {
      expect(screen.getByText("Picture missing")).toBeOnTheScreen();
    });

    test("the entry can be deleted", async () => {
      await tapButton("Delete");
      await tapButton("Delete picture");
      expect(screen.getByText("Empty log")).toBeOnTheScreen();
    });
  });
});
