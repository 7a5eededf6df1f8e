// Generates both native projects in a temporary directory and checks their release configuration.
// It compiles nothing, and sees the manifests in node_modules but not those of Maven dependencies.

const { execFileSync, spawnSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { isDeepStrictEqual } = require("node:util");
const { default: plist } = require("@expo/plist");
const { AndroidConfig, XML } = require("expo/config-plugins");

const { expo: appConfig } = require("../app.json");

const PROJECT_DIRECTORY = path.join(__dirname, "..");
const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "modules", "plugins"];
const EXPO_ENVIRONMENT = { CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

const EXPECTED_RELEASE_PERMISSIONS = [
  "CAMERA",
  "RECORD_AUDIO",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE maxSdkVersion=28",
];
const EXPECTED_USAGE_KEYS = [
  "NSCameraUsageDescription",
  "NSMicrophoneUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
  "NSPhotoLibraryUsageDescription",
];
/** expo-dev-launcher adds this key, and a build phase that removes it from release builds. */
const DEBUG_USAGE_KEY = "NSLocalNetworkUsageDescription";

function checkValue(description, actual, expected = true) {
  if (isDeepStrictEqual(actual, expected)) {
    console.log(`ok    ${description}`);
    return;
  }
  console.error(`FAIL  ${description}`);
  console.error(`      expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`);
  process.exitCode = 1;
}

function runTool(name, args, cwd = PROJECT_DIRECTORY) {
  return execFileSync(path.join(PROJECT_DIRECTORY, "node_modules/.bin", name), args, {
    cwd,
    encoding: "utf8",
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
}

function runAutolinking(command, platform) {
  const args = [command, "--platform", platform, "--json"];
  return JSON.parse(runTool("expo-modules-autolinking", args));
}

function runPrebuild(outputDirectory) {
  for (const name of PREBUILD_INPUTS) {
    const sourcePath = path.join(PROJECT_DIRECTORY, name);
    fs.cpSync(sourcePath, path.join(outputDirectory, name), { recursive: true });
  }
  const modulesDirectory = path.join(PROJECT_DIRECTORY, "node_modules");
  fs.symlinkSync(modulesDirectory, path.join(outputDirectory, "node_modules"));
  runTool("expo", ["prebuild", "--no-install"], outputDirectory);
}

/** Reads a Gradle project's manifests for the variant, highest merge priority first. */
function readManifests(gradleDirectory, variant) {
  const manifestPaths = [variant, "main"]
    .map((sourceSet) => path.join(gradleDirectory, "src", sourceSet, "AndroidManifest.xml"))
    .filter(fs.existsSync);
  return Promise.all(manifestPaths.map((filePath) => XML.readXMLAsync({ path: filePath })));
}

/** Merges permissions as Gradle does: the first manifest that names a permission decides it. */
async function listPermissions(gradleDirectories, variant) {
  const manifests = await Promise.all(
    gradleDirectories.map((directory) => readManifests(directory, variant)),
  );
  const attributesByName = new Map();
  for (const { manifest } of manifests.flat()) {
    for (const { $: attributes } of manifest["uses-permission"] ?? []) {
      const name = attributes["android:name"].replace("android.permission.", "");
      if (!attributesByName.has(name)) attributesByName.set(name, attributes);
    }
  }
  return [...attributesByName]
    .filter(([, attributes]) => attributes["tools:node"] !== "remove")
    .map(([name, { "android:maxSdkVersion": maxSdkVersion }]) =>
      maxSdkVersion ? `${name} maxSdkVersion=${maxSdkVersion}` : name,
    )
    .sort();
}

function listAndroidLibraryDirectories() {
  const { modules } = runAutolinking("resolve", "android");
  const { dependencies } = runAutolinking("react-native-config", "android");
  return [
    path.join(PROJECT_DIRECTORY, "node_modules/react-native/ReactAndroid"),
    ...modules.flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
}

async function checkAndroid(outputDirectory) {
  const appDirectory = path.join(outputDirectory, "android/app");
  const gradleDirectories = [appDirectory, ...listAndroidLibraryDirectories()];
  const releasePermissions = await listPermissions(gradleDirectories, "release");
  const debugPermissions = await listPermissions(gradleDirectories, "debug");
  checkValue("Android release permissions", releasePermissions, EXPECTED_RELEASE_PERMISSIONS);
  checkValue("Android debug build can reach Metro", debugPermissions.includes("INTERNET"));

  const mainManifest = (await readManifests(appDirectory, "release")).at(-1);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mainManifest);
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mainManifest);
  const applicationId = await AndroidConfig.Package.getApplicationIdAsync(outputDirectory);
  const strings = fs.readFileSync(path.join(appDirectory, "src/main/res/values/strings.xml"));
  checkValue("Android application id", applicationId, appConfig.android.package);
  checkValue("Android declares no background service", application.service ?? [], []);
  checkValue("Android orientation", activity.$["android:screenOrientation"], "portrait");
  checkValue("Android interface style is dark", /user_interface_style"[^>]*>dark</.test(strings));
}

function checkIos(outputDirectory) {
  const targetPath = path.join(outputDirectory, "ios", appConfig.name);
  const infoPlist = plist.parse(fs.readFileSync(path.join(targetPath, "Info.plist"), "utf8"));
  const project = fs.readFileSync(`${targetPath}.xcodeproj/project.pbxproj`, "utf8");
  const usageKeys = Object.keys(infoPlist)
    .filter((key) => key.endsWith("UsageDescription") && key !== DEBUG_USAGE_KEY)
    .sort();
  const defaultTextKeys = usageKeys.filter((key) => infoPlist[key].includes("$(PRODUCT_NAME)"));
  const bundleId = project.match(/PRODUCT_BUNDLE_IDENTIFIER = "?([^";]+)/)[1];
  const orientations = infoPlist.UISupportedInterfaceOrientations;
  const isPortraitOnly = orientations.every((orientation) => orientation.includes("Portrait"));

  checkValue("iOS permission keys", usageKeys, EXPECTED_USAGE_KEYS);
  checkValue("iOS permission texts are not library defaults", defaultTextKeys, []);
  checkValue("iOS release drops local network", project.includes(`Delete :${DEBUG_USAGE_KEY}`));
  checkValue("iOS bundle identifier", bundleId, appConfig.ios.bundleIdentifier);
  checkValue("iOS declares no background mode", infoPlist.UIBackgroundModes ?? [], []);
  checkValue("iOS orientation is portrait", isPortraitOnly);
  checkValue("iOS interface style", infoPlist.UIUserInterfaceStyle, "Dark");
}

function checkAutolinking(platform) {
  const { modules, configuration } = runAutolinking("resolve", platform);
  const audioRoute = modules.find(({ packageName }) => packageName === "audio-route");
  checkValue(
    `modules/audio-route is autolinked (${platform})`,
    JSON.stringify(audioRoute ?? {}).includes("AudioRouteModule"),
  );
  // A precompiled expo-audio would silently ignore the patch.
  checkValue(
    `expo.autolinking.buildFromSource in package.json lists expo-audio (${platform})`,
    configuration?.buildFromSource?.includes("expo-audio") ?? false,
  );
}

function checkAudioPatch() {
  const { version } = require("expo-audio/package.json");
  const patchPath = `patches/expo-audio+${version}.patch`;
  // A patch can be reversed only if it is applied. --check changes no file.
  const { status } = spawnSync("git", ["apply", "--reverse", "--check", patchPath], {
    cwd: PROJECT_DIRECTORY,
    stdio: "inherit",
  });
  checkValue(`${patchPath} is applied`, status === 0);
}

async function main() {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "glowfall-prebuild-"));
  try {
    runPrebuild(outputDirectory);
    await checkAndroid(outputDirectory);
    checkIos(outputDirectory);
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
  checkAutolinking("android");
  checkAutolinking("apple");
  checkAudioPatch();
}

main();
