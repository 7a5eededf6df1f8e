export const LOG_DIRECTORY = "documents/log";
export const LOG_INDEX_PATH = `${LOG_DIRECTORY}/index.json`;
export const TOMBSTONE_DIRECTORY = `${LOG_DIRECTORY}/tombstones`;

/** An entry's imagePath. It is relative because iOS moves the document directory on updates. */
export function getImagePath(id) {
  return `log/${id}.png`;
}

/** Converts an imagePath to a FileStore path. */
export function resolveImagePath(imagePath) {
  return `documents/${imagePath}`;
}

export function getTombstonePath(id) {
  return `${TOMBSTONE_DIRECTORY}/${id}`;
}
