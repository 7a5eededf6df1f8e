import { createJsonFile } from "./jsonFile";
import { parseSettings, SETTINGS_VERSION } from "./settingsSchema";
import { createTaskQueue } from "../utils/taskQueue";

export const SETTINGS_PATH = "documents/settings.json";
export const DEFAULT_SETTINGS = parseSettings({});

function findChangedFields(previous, next) {
  return Object.fromEntries(Object.entries(next).filter(([key, value]) => value !== previous[key]));
}

export function createSettingsStore(fileStore) {
  const settingsFile = createJsonFile(fileStore, SETTINGS_PATH);
  const enqueueTask = createTaskQueue();
  /** The settings that the caller last loaded or successfully saved. */
  let baseSettings = {};
  let latestSettings = null;
  let queuedWrite = null;

  async function readSettings() {
    return parseSettings((await settingsFile.readJson()).value);
  }

  // Only changed fields are applied, so defaults from a failed load never replace stored values.
  async function writeLatestSettings() {
    const settings = latestSettings;
    queuedWrite = null;
    await settingsFile.writeJson({
      version: SETTINGS_VERSION,
      ...(await readSettings()),
      ...findChangedFields(baseSettings, settings),
    });
    baseSettings = settings;
  }

  /** Never rejects: resolves DEFAULT_SETTINGS if the file cannot be read. */
  function loadSettings() {
    return enqueueTask(async () => {
      baseSettings = await readSettings().catch(() => DEFAULT_SETTINGS);
      return baseSettings;
    });
  }

  /** Resolves once `settings`, or a later value, is stored. Calls during a write share the next. */
  function saveSettings(settings) {
    latestSettings = settings;
    queuedWrite ??= enqueueTask(writeLatestSettings);
    return queuedWrite;
  }

  return { loadSettings, saveSettings };
}
