import { Asset } from "expo-asset";
import { del, entries, set } from "idb-keyval";
import { createFakeDevice } from "./standIns/createFakeDevice";
import { createFakeFileStore } from "./standIns/fileStore";

async function fetchAssetBytes(assetModule) {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** Mirrors the document directory into IndexedDB, so that it survives a reload. */
function persistChange(path, bytes) {
  if (!path.startsWith("documents/")) return;
  if (bytes) set(path, bytes);
  else del(path);
}

function downloadFile({ fileName, mimeType, bytes }) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function createBrowserDevice() {
  return createFakeDevice({
    fileStore: createFakeFileStore({ initialFiles: await entries(), onChange: persistChange }),
    sampleImages: {
      photo: await fetchAssetBytes(require("./samples/photographer.png")),
      camera: await fetchAssetBytes(require("./samples/cat.png")),
    },
    onShare: downloadFile,
  });
}
