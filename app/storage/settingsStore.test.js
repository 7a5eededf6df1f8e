import { createFakeFileStore } from "../../dev/standIns/fileStore";
import { FAULT_KINDS, runWithEachFault } from "../../test/support/storage";
import { createSettingsStore, DEFAULT_SETTINGS, SETTINGS_PATH } from "./settingsStore";

const AMBER_SETTINGS = { ...DEFAULT_SETTINGS, theme: "amber" };

let fileStore;
let settingsStore;

function loadAfterRestart(store = fileStore) {
  return createSettingsStore(store).loadSettings();
}

beforeEach(() => {
  fileStore = createFakeFileStore();
  settingsStore = createSettingsStore(fileStore);
});

test("a fresh install loads the defaults", async () => {
  expect(await settingsStore.loadSettings()).toEqual({
    theme: "green",
    headerToneEnabled: true,
    headerToneMs: 800,
    fMinHz: 200,
    fMaxHz: 2800,
    resolution: "STANDARD",
    rxGainDb: 0,
    licenceAckHidden: false,
    enhanceEnabled: false,
    sideband: "USB",
    flipEnabled: false,
    callsign: "",
    morseIdEnabled: false,
    voxHoldEnabled: false,
    autoContrastEnabled: false,
    palette: "sdr",
    autoSaveEnabled: false,
    introCompleted: false,
  });
});

test("settings are stored as one JSON file with a version", async () => {
  await settingsStore.saveSettings(AMBER_SETTINGS);
  const storedValue = JSON.parse(await fileStore.readText(SETTINGS_PATH));
  expect(fileStore.listFiles()).toEqual([SETTINGS_PATH]);
  expect(storedValue).toEqual({ version: 1, ...AMBER_SETTINGS });
});

test("a setting can return to its default", async () => {
  await settingsStore.loadSettings();
  await settingsStore.saveSettings(AMBER_SETTINGS);
  await settingsStore.saveSettings(DEFAULT_SETTINGS);
  expect(await loadAfterRestart()).toEqual(DEFAULT_SETTINGS);
});

test("a file that is not JSON loads the defaults", async () => {
  fileStore.putFile(SETTINGS_PATH, '{"theme":"am');
  expect(await settingsStore.loadSettings()).toEqual(DEFAULT_SETTINGS);
});

test("a burst of saves makes one write, of the last value", async () => {
  const writeText = jest.spyOn(fileStore, "writeText");
  await Promise.all(
    [1, 2, 3].map((rxGainDb) => settingsStore.saveSettings({ ...DEFAULT_SETTINGS, rxGainDb })),
  );
  expect(writeText).toHaveBeenCalledTimes(1);
  expect((await loadAfterRestart()).rxGainDb).toBe(3);
});

test("a save during a write is stored after it", async () => {
  const { writeText } = fileStore;
  let secondSave;
  jest.spyOn(fileStore, "writeText").mockImplementationOnce((path, text) => {
    secondSave = settingsStore.saveSettings(AMBER_SETTINGS);
    return writeText(path, text);
  });
  await settingsStore.saveSettings(DEFAULT_SETTINGS);
  await secondSave;
  expect(await loadAfterRestart()).toEqual(AMBER_SETTINGS);
});

test("a change that a full disk rejected is stored with the next save", async () => {
  await settingsStore.loadSettings();
  fileStore.setDiskFull(true);
  await expect(settingsStore.saveSettings(AMBER_SETTINGS)).rejects.toThrow("ENOSPC");
  fileStore.setDiskFull(false);
  await settingsStore.saveSettings({ ...AMBER_SETTINGS, rxGainDb: 6 });
  expect(await loadAfterRestart()).toEqual({ ...AMBER_SETTINGS, rxGainDb: 6 });
});

test("defaults from a failed load do not replace stored values", async () => {
  await settingsStore.saveSettings(AMBER_SETTINGS);
  jest.spyOn(fileStore, "readText").mockRejectedValueOnce(new Error("EIO"));
  const restartedStore = createSettingsStore(fileStore);
  const settings = await restartedStore.loadSettings();
  await restartedStore.saveSettings({ ...settings, rxGainDb: 6 });
  expect(await loadAfterRestart()).toEqual({ ...AMBER_SETTINGS, rxGainDb: 6 });
});

test.each(FAULT_KINDS)("an injected %s leaves the old or the new settings", async (faultKind) => {
  await settingsStore.saveSettings(AMBER_SETTINGS);
  const newSettings = { ...AMBER_SETTINGS, rxGainDb: 6 };
  const outcomes = await runWithEachFault(
    fileStore,
    faultKind,
    (store) => () => createSettingsStore(store).saveSettings(newSettings),
  );
  for (const { fileStore: store, isCommitted } of outcomes) {
    expect(await loadAfterRestart(store)).toEqual(isCommitted ? newSettings : AMBER_SETTINGS);
  }
});
