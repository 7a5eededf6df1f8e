import { render, screen } from "@testing-library/react-native";
import App from "../../../app/App";
import { SETTINGS_PATH } from "../../../app/storage/settingsStore";
import { createFakeDevice } from "../../../dev/standIns/createFakeDevice";
import { createFakeFileStore } from "../../../dev/standIns/fileStore";
import { createPng } from "../../support/photos";
import { createRandom } from "../../support/random";
import { loadTestTypeface } from "../../support/typeface";
import { advanceTime } from "./actions";

const WHITE = [255, 255, 255, 255];
const BLACK = [0, 0, 0, 255];

/** A photo that is white in its top left quarter only, so any mirroring or flipping shows. */
const QUADRANT_PNG = createPng(160, 128, (x, y) => (x < 80 && y < 64 ? WHITE : BLACK));

// Skia's Jest mock loads no fonts.
const typeface = loadTestTypeface();
jest.requireMock("@shopify/react-native-skia").useTypeface = () => typeface;

beforeEach(() => {
  jest.useFakeTimers();
  // The encoders' random phase must not vary between runs.
  Math.random = createRandom(2);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.clearAllMocks();
});

async function renderApp(services) {
  render(<App services={services} />);
  await advanceTime(100);
}

/**
 * Renders the app on stand-ins, past the intro unless `settings` is null (a fresh install).
 * `services` replaces some of the stand-ins. Returns the services and the stand-ins' controls.
 */
export async function launchApp(options = {}) {
  const { settings = {}, photoBytes = QUADRANT_PNG, fileStore = createFakeFileStore() } = options;
  if (settings) {
    fileStore.putFile(
      SETTINGS_PATH,
      JSON.stringify({ version: 1, introCompleted: true, ...settings }),
    );
  }
  const sharedFiles = [];
  const device = createFakeDevice({
    fileStore,
    sampleImages: { photo: photoBytes, camera: photoBytes },
    onShare: (file) => sharedFiles.push(file),
    random: createRandom(1),
  });
  const services = { ...device.services, ...options.services };
  await renderApp(services);

  async function relaunchApp() {
    await advanceTime(1000);
    screen.unmount();
    await renderApp(services);
  }

  return { ...device, ...services, sharedFiles, relaunchApp };
}

/** Settings for tests that are not about the resolution or the licence reminder. */
export const QUICK_SETTINGS = { resolution: "QUICK", licenceAckHidden: true };
