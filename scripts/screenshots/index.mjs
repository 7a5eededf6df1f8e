// Writes every screen and state to screenshots/<size>-<theme>/. An argument filters the variants
// by name, and a second one the scenes: npm run screenshots -- 390x844-green transmit
import { rm } from "node:fs/promises";
import { launchBrowser, openPreview, PHONES } from "../../test/browser/previewPage.mjs";
import { startPreviewServer } from "../../test/browser/previewServer.mjs";
import { scaleText } from "./largeText.mjs";
import { LOG_SCENES } from "./logScenes.mjs";
import { RECEIVE_SCENES } from "./receiveScenes.mjs";
import { SETTINGS_SCENES } from "./settingsScenes.mjs";
import { TRANSMIT_SCENES } from "./transmitScenes.mjs";

const SCENES = [...TRANSMIT_SCENES, ...RECEIVE_SCENES, ...LOG_SCENES, ...SETTINGS_SCENES];
const ANIMATION_MS = 400;
const LAYOUT_MS = 100;

function listVariants() {
  const variants = PHONES.flatMap((phone) =>
    ["green", "amber"].map((theme) => ({
      name: `${phone.width}x${phone.height}-${theme}`,
      phone,
      theme,
    })),
  );
  return [
    ...variants,
    { name: "360x640-large-text", phone: PHONES[0], theme: "green", fontScale: 2 },
  ];
}

async function captureScene(browser, url, variant, scene) {
  const { page, problems } = await openPreview(browser, url, {
    ...scene.options,
    phone: variant.phone,
    settings: { ...scene.options?.settings, theme: variant.theme },
    deviceScaleFactor: 2,
  });

  async function takeScreenshot(name) {
    await page.waitForTimeout(ANIMATION_MS);
    if (variant.fontScale) {
      await page.evaluate(scaleText, variant.fontScale);
      await page.waitForTimeout(LAYOUT_MS);
    }
    await page.screenshot({ path: `screenshots/${variant.name}/${name}.png` });
  }

  await scene.runScene(page, takeScreenshot).catch((error) => problems.push(error.message));
  await page.close();
  return problems.filter((problem) => !scene.expectedError?.test(problem));
}

const [variantFilter = "", sceneFilter = ""] = process.argv.slice(2);
const url = await startPreviewServer();
const browser = await launchBrowser();
if (variantFilter === "") await rm("screenshots", { recursive: true, force: true });

for (const variant of listVariants().filter(({ name }) => name.includes(variantFilter))) {
  for (const scene of SCENES.filter(({ name }) => name.includes(sceneFilter))) {
    const problems = await captureScene(browser, url, variant, scene);
    console.log([`${variant.name}: ${scene.name}`, ...problems].join("\n  "));
    if (problems.length > 0) process.exitCode = 1;
  }
}
await browser.close();
