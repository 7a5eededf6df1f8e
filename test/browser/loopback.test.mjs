import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { after, before, describe, test } from "node:test";
import { PNG } from "pngjs";
import { correlateImages } from "./imageCorrelation.mjs";
import { dragMouse, openTab, tapButton, waitForText } from "./pageActions.mjs";
import { launchBrowser, openPreview } from "./previewPage.mjs";
import { startPreviewServer } from "./previewServer.mjs";

const SAMPLE_PHOTO = PNG.sync.read(
  readFileSync(new URL("../../dev/samples/photographer.png", import.meta.url)),
);
/** The photo fills 96 of STANDARD's 128 rows, which last 8.2 s of the 15 s in view. */
const PHOTO_SHARE_OF_FRAME = 96 / 128;
const PHOTO_SHARE_OF_VIEW = 8.192 / 15;

const url = await startPreviewServer();
const browser = await launchBrowser();
after(() => browser.close());

async function readImage(page, name) {
  return PNG.sync.read(await page.getByRole("img", { name, exact: true }).screenshot());
}

function assertShowsPhoto(image, heightShare) {
  const correlation = correlateImages(image, SAMPLE_PHOTO, heightShare);
  assert.ok(correlation > 0.85, `correlation with the photo must exceed 0.85, got ${correlation}`);
}

describe("the sample photo, sent and received", () => {
  let page;
  let problems;

  before(async () => {
    ({ page, problems } = await openPreview(browser, url, { settings: { palette: "grey" } }));
    await tapButton(page, "Photos");
    await tapButton(page, "SEND");
    await tapButton(page, "Send");
    await waitForText(page, "Sending");
    await waitForText(page, "Ready");
    await openTab(page, "Receive");
    await tapButton(page, "START");
    await waitForText(page, "Receiving");
    await waitForText(page, "Listening");
    await tapButton(page, "STOP");
  });

  after(() => page.close());

  test("is upright on the live waterfall", async () => {
    assertShowsPhoto(await readImage(page, "Waterfall"), PHOTO_SHARE_OF_VIEW);
  });

  test("is captured", async () => {
    await tapButton(page, "Last picture");
    assertShowsPhoto(await readImage(page, "Captured picture"), PHOTO_SHARE_OF_FRAME);
  });

  test("can be shared from the log after a reload", async () => {
    await tapButton(page, "Save to log");
    await waitForText(page, "In the log");
    await tapButton(page, "Back");
    await page.reload();
    await openTab(page, "Log");
    await tapButton(page, /^Untitled/);
    const [download] = await Promise.all([page.waitForEvent("download"), tapButton(page, "Share")]);
    assertShowsPhoto(PNG.sync.read(readFileSync(await download.path())), PHOTO_SHARE_OF_FRAME);
  });

  test("causes no console error and no external request", () => {
    assert.deepEqual(problems, []);
  });
});

test("dragging a knob across the other leaves a 200 Hz span", async () => {
  const { page } = await openPreview(browser, url);
  await dragMouse(page, page.getByRole("slider", { name: "Highest frequency" }), -200, 0);
  assert.equal(await page.getByText(/Hz wide$/).textContent(), "200 Hz wide");
});
