import { createLogStore } from "../../../app/storage/logStore";
import { createFakeFileStore } from "../../../dev/standIns/fileStore";
import { createPng } from "../../support/photos";
import { openTab, tapButton } from "./actions";
import { launchApp } from "./launchApp";

export const ENTRY_PNG = createPng(4, 3, () => [0, 255, 0, 255]);

export async function createFileStoreWithEntries(entryCount) {
  const fileStore = createFakeFileStore();
  const logStore = createLogStore(fileStore);
  for (let index = 0; index < entryCount; index++) {
    await logStore.saveLogEntry({
      pngBytes: ENTRY_PNG,
      name: "Field day",
      createdAt: "2027-01-08T19:32:08.000Z",
      widthPx: 512,
      heightPx: 384,
      fMinHz: 500,
      fMaxHz: 2500,
      durationS: 11.7,
      headerDetected: true,
    });
  }
  return fileStore;
}

export async function launchAtLogDetail() {
  const app = await launchApp({ fileStore: await createFileStoreWithEntries(1) });
  await openTab("Log");
  await tapButton(/^Field day/);
  return app;
}

export function listLogPngs(fileStore) {
  return fileStore.listFiles("documents/").filter((path) => path.endsWith(".png"));
}
