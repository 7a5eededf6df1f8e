import { parseArgs } from "node:util";
import { validateRange } from "../app/dsp/frequencyRange";

/** Parses "200-2800" into a valid `{ fMinHz, fMaxHz }`. */
export function parseRange(text) {
  const match = /^(\d+)-(\d+)$/.exec(text);
  if (!match) throw new Error(`--range must be MIN-MAX in Hz, such as 200-2800, got ${text}`);
  const range = { fMinHz: Number(match[1]), fMaxHz: Number(match[2]) };
  validateRange(range);
  return range;
}

/** Runs `main`, which may be async. On an error, prints its message and sets exit code 1. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}

/** Runs a command of the form INPUT OUTPUT [options] as convertFile(inputPath, outputPath, values). */
export function runFileCommand({ usage, options }, convertFile) {
  return runCommand(() => {
    const { values, positionals } = parseArgs({
      options: { ...options, help: { type: "boolean" } },
      allowPositionals: true,
    });
    if (values.help) return console.log(usage);
    if (positionals.length !== 2) throw new Error(usage);
    return convertFile(...positionals, values);
  });
}
