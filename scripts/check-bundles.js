// Exports the iOS and Android bundles and fails if either holds a module or asset from dev/ or test/.
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

const PLATFORMS = ["ios", "android"];
const OUTPUT_DIRECTORY = "dist";
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|bench)\//;

function listSources(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const mapName = fs.readdirSync(directory).find((name) => name.endsWith(".map"));
  return JSON.parse(fs.readFileSync(path.join(directory, mapName), "utf8")).sources;
}

const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
// The Hermes compiler has no build for Linux on Arm.
const bytecodeArguments =
  process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
execFileSync(
  "npx",
  [
    "expo",
    "export",
    ...platformArguments,
    ...bytecodeArguments,
    "--source-maps",
    "--output-dir",
    OUTPUT_DIRECTORY,
  ],
  { stdio: "inherit" },
);

for (const platform of PLATFORMS) {
  const sources = listSources(platform);
  if (!sources.includes("/app/services/audioOut.js")) {
    throw new Error(`the ${platform} source map does not list /app/services/audioOut.js`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
}
