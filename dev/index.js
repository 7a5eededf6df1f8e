import { registerRootComponent } from "expo";

async function startPreview() {
  // public/index.html defines CanvasKitInit. Skia reads the global CanvasKit when it is first
  // imported, so every module that uses Skia is required after this line.
  globalThis.CanvasKit = await globalThis.CanvasKitInit();
  const { createBrowserDevice } = require("./createBrowserDevice");
  const { default: PreviewRoot } = require("./PreviewRoot");

  const device = await createBrowserDevice();
  // Browser tests and the screenshot script drive the stand-ins through this global.
  globalThis.fakeDevice = device;
  registerRootComponent(() => <PreviewRoot device={device} />);
}

startPreview();
