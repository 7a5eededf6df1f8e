import * as z from "zod/mini";

import { DEFAULT_RANGE, isValidRange } from "../dsp/frequencyRange";
import { RESOLUTION_PRESETS } from "../dsp/presets";
import { isValidCallsign } from "../utils/callsign";

export const SETTINGS_VERSION = 1;
export const HEADER_TONE_LIMITS_MS = { min: 300, max: 2000 };
export const GAIN_LIMITS_DB = { min: -20, max: 40 };

function createNumberSchema({ min, max }) {
  return z.number().check(z.gte(min), z.lte(max));
}

// The second argument of z.catch is the field's default.
const fieldsSchema = z.object({
  theme: z.catch(z.enum(["green", "amber"]), "green"),
  headerToneEnabled: z.catch(z.boolean(), true),
  headerToneMs: z.catch(createNumberSchema(HEADER_TONE_LIMITS_MS), 800),
  resolution: z.catch(z.enum(RESOLUTION_PRESETS.map(({ id }) => id)), "STANDARD"),
  rxGainDb: z.catch(createNumberSchema(GAIN_LIMITS_DB), 0),
  licenceAckHidden: z.catch(z.boolean(), false),
  enhanceEnabled: z.catch(z.boolean(), false),
  sideband: z.catch(z.enum(["USB", "LSB"]), "USB"),
  flipEnabled: z.catch(z.boolean(), false),
  callsign: z.catch(z.string().check(z.refine(isValidCallsign)), ""),
  morseIdEnabled: z.catch(z.boolean(), false),
  voxHoldEnabled: z.catch(z.boolean(), false),
  autoContrastEnabled: z.catch(z.boolean(), false),
  palette: z.catch(z.enum(["sdr", "phosphor", "grey"]), "sdr"),
  autoSaveEnabled: z.catch(z.boolean(), false),
  introCompleted: z.catch(z.boolean(), false),
});

/**
 * Returns complete settings for any JSON value. Each missing or invalid field gets its default;
 * fMinHz and fMaxHz constrain each other, so they count as one field.
 */
export function parseSettings(storedValue) {
  const { fMinHz, fMaxHz, ...fields } = { ...storedValue };
  const range = isValidRange({ fMinHz, fMaxHz }) ? { fMinHz, fMaxHz } : DEFAULT_RANGE;
  return { ...fieldsSchema.parse(fields), ...range };
}
