import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];
/** The first load includes Metro's cold build. */
const LOAD_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 60_000;

export const PHONES = [
  { width: 360, height: 640, insets: { top: 24, bottom: 16 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error("Chromium is not on PATH; set CHROMIUM_PATH");
  return executablePath;
}

export function launchBrowser() {
  return chromium.launch({ executablePath: findChromium() });
}

/** Runs in the page before the app: prepares the stand-ins as soon as the dev entry publishes them. */
function interceptFakeDevice({ files, fileStoreMode }) {
  let device;
  Object.defineProperty(globalThis, "fakeDevice", {
    get: () => device,
    set(value) {
      device = value;
      const { fileStore } = device.services;
      for (const [filePath, content] of Object.entries(files)) {
        if (!fileStore.readFile(filePath)) fileStore.putFile(filePath, content);
      }
      if (fileStoreMode === "stalled") fileStore.listDirectory = () => new Promise(() => {});
      if (fileStoreMode === "failing")
        fileStore.listDirectory = () => Promise.reject(new Error("EIO"));
    },
  });
}

/**
 * Opens the app with empty storage, apart from `settings` and `files` ({ path: text }).
 * `problems` collects console errors and requests that would leave localhost, which are blocked.
 */
export async function openPreview(browser, url, options = {}) {
  const { phone = PHONES[1], settings, files, fileStoreMode, ...contextOptions } = options;
  const page = await browser.newPage({
    viewport: { width: phone.width, height: phone.height },
    ...contextOptions,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const problems = [];
  page.on("pageerror", (error) => problems.push(`page error: ${error.stack}`));
  page.on("console", (message) => {
    if (message.type() === "error") problems.push(`console error: ${message.text()}`);
  });
  await page.route(
    ({ protocol, hostname }) => protocol.startsWith("http") && hostname !== "localhost",
    (route) => {
      problems.push(`external request: ${route.request().url()}`);
      return route.abort();
    },
  );

  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: phone.insets });
  const settingsJson = JSON.stringify({ version: 1, introCompleted: true, ...settings });
  await page.addInitScript(interceptFakeDevice, {
    files: { "documents/settings.json": settingsJson, ...files },
    fileStoreMode,
  });
  await page.goto(url, { timeout: LOAD_TIMEOUT_MS });
  await page.getByRole("heading").first().waitFor();
  return { page, problems };
}
