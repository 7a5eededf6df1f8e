// The fixture is a document directory of format version 1. It must never be edited: every later
// release has to open it whole.

import fs from "node:fs";
import path from "node:path";
import { PNG } from "pngjs";

import { createFakeFileStore } from "../../dev/standIns/fileStore";
import storedIndex from "../../test/fixtures/storage-v1/log/index.json";
import storedSettings from "../../test/fixtures/storage-v1/settings.json";
import { createLogStore } from "./logStore";
import { createSettingsStore } from "./settingsStore";

const FIXTURE_DIRECTORY = path.join(__dirname, "../../test/fixtures/storage-v1");

function loadFixture() {
  const initialFiles = fs
    .readdirSync(FIXTURE_DIRECTORY, { recursive: true })
    .filter((filePath) => path.extname(filePath) !== "")
    .map((filePath) => [
      ["documents", ...filePath.split(path.sep)].join("/"),
      fs.readFileSync(path.join(FIXTURE_DIRECTORY, filePath)),
    ]);
  return createFakeFileStore({ initialFiles });
}

test("version 1 settings load with every value", async () => {
  const { version, ...expectedSettings } = storedSettings;
  expect(await createSettingsStore(loadFixture()).loadSettings()).toMatchObject(expectedSettings);
});

test("a version 1 log loads with every entry and needs no recovery", async () => {
  const log = await createLogStore(loadFixture()).loadLog();
  expect(log).toMatchObject({ entries: storedIndex.entries, wasRecovered: false });
});

test("each version 1 entry leads to its picture", async () => {
  const fileStore = loadFixture();
  const logStore = createLogStore(fileStore);
  const { entries } = await logStore.loadLog();
  const widths = entries.map(
    (entry) => PNG.sync.read(Buffer.from(fileStore.readUri(logStore.getImageUri(entry)))).width,
  );
  expect(widths).toEqual([16, 10]);
});
