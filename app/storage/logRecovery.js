import { getImagePath, LOG_DIRECTORY, resolveImagePath } from "./logPaths";
import { isValidEntry } from "./logSchema";

const PNG_EXTENSION = ".png";
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;
const PNG_HEADER_BYTES = 24;

function parsePngSize(header) {
  const hasSignature = PNG_SIGNATURE.every((byte, index) => header[index] === byte);
  if (!hasSignature || header.length < PNG_HEADER_BYTES) return null;
  const view = new DataView(header.buffer, header.byteOffset);
  return { widthPx: view.getUint32(PNG_WIDTH_OFFSET), heightPx: view.getUint32(PNG_HEIGHT_OFFSET) };
}

async function rebuildEntry(fileStore, id) {
  const imagePath = getImagePath(id);
  const path = resolveImagePath(imagePath);
  return {
    id,
    createdAt: new Date(await fileStore.getModificationTimeMs(path)).toISOString(),
    name: "",
    imagePath,
    ...parsePngSize(await fileStore.readPrefix(path, PNG_HEADER_BYTES)),
    fMinHz: null,
    fMaxHz: null,
    durationS: null,
    headerDetected: null,
  };
}

/** Builds an entry for each PNG in the log directory whose id is not in the Set `excludedIds`. */
export async function rebuildEntries(fileStore, excludedIds) {
  const ids = (await fileStore.listDirectory(LOG_DIRECTORY))
    .filter((fileName) => fileName.endsWith(PNG_EXTENSION))
    .map((fileName) => fileName.slice(0, -PNG_EXTENSION.length))
    .filter((id) => !excludedIds.has(id));
  const entries = [];
  for (const id of ids) entries.push(await rebuildEntry(fileStore, id));
  return entries.filter(isValidEntry);
}
