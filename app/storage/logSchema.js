import * as z from "zod/mini";

import { getImagePath } from "./logPaths";

export const LOG_VERSION = 1;
/** In code points. */
export const MAX_NAME_LENGTH = 60;

export function truncateName(name) {
  return Array.from(name).slice(0, MAX_NAME_LENGTH).join("");
}

// The nullable fields are null in an entry that was rebuilt from its PNG.
const entrySchema = z
  .object({
    id: z.string().check(z.regex(/^[\w-]+$/)),
    createdAt: z.iso.datetime({ precision: 3 }),
    name: z.string(),
    imagePath: z.string(),
    widthPx: z.int().check(z.positive()),
    heightPx: z.int().check(z.positive()),
    fMinHz: z.nullable(z.int()),
    fMaxHz: z.nullable(z.int()),
    durationS: z.nullable(z.number()),
    headerDetected: z.nullable(z.boolean()),
  })
  .check(z.refine(({ id, imagePath }) => imagePath === getImagePath(id), { path: ["imagePath"] }));

export function isValidEntry(record) {
  return entrySchema.safeParse(record).success;
}

/** Throws a TypeError that names the first invalid field. */
export function validateEntry(entry) {
  const { error } = entrySchema.safeParse(entry);
  if (!error) return;
  const [field] = error.issues[0].path;
  throw new TypeError(`log entry field ${field} is invalid, got ${entry[field]}`);
}

/** Returns the valid entries in any JSON value, and whether it is a wholly valid index. */
export function parseLogIndex(storedValue) {
  if (!Array.isArray(storedValue?.entries)) return { entries: [], isValid: false };
  const entries = storedValue.entries.filter(isValidEntry);
  return {
    entries,
    isValid: storedValue.version === LOG_VERSION && entries.length === storedValue.entries.length,
  };
}
