/** Taps the visible control with the given role and accessible name (exact text or RegExp). */
export function tapControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).first().click();
}

export function tapButton(page, name) {
  return tapControl(page, "button", name);
}

export function openTab(page, name) {
  return tapControl(page, "tab", name);
}

export function selectChip(page, namePrefix) {
  return tapControl(page, "radio", new RegExp(`^${namePrefix}`));
}

export function fillField(page, name, text) {
  return page.getByRole("textbox", { name }).fill(text);
}

export function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function setFault(page, faultName, isActive = true) {
  return page.evaluate((args) => globalThis.fakeDevice.setFault(...args), [faultName, isActive]);
}

export function interruptAudio(page, cause) {
  return page.evaluate((value) => globalThis.fakeDevice.interruptAudio(value), cause);
}

export async function dragMouse(page, locator, deltaX, deltaY) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 12 });
  await page.mouse.up();
}

/** Makes the picked recording hold the sample transmission (11.7 s) repeatCount times. */
export function repeatRecording(page, repeatCount) {
  return page.evaluate(async (count) => {
    const { recordingSource } = globalThis.fakeDevice.services;
    const { file } = await recordingSource.pickRecording();
    const wavBytes = file.readBytes(0, file.sizeBytes);
    const bytes = new Uint8Array(await new Blob(Array(count).fill(wavBytes)).arrayBuffer());
    const header = new DataView(bytes.buffer);
    header.setUint32(4, bytes.length - 8, true);
    header.setUint32(40, bytes.length - 44, true);
    const readBytes = (offset, length) => bytes.slice(offset, offset + length);
    recordingSource.pickRecording = async () => ({
      status: "picked",
      file: { ...file, sizeBytes: bytes.length, readBytes },
    });
  }, repeatCount);
}
