import { analyzeCapture } from "../../dsp/receive/analyzeCapture";
import { AUDIO_BUDGET_BYTES, createCaptureList } from "./createCaptureList";

jest.mock("../../dsp/receive/analyzeCapture", () => ({
  analyzeCapture: jest.fn(function* () {
    yield 1;
    return { intensities: new Uint8Array(1), width: 1, height: 1, durationS: 1 };
  }),
}));

let captureList;
let onCapture;

async function reportSnapshot(fields) {
  onCapture({ index: 0, state: "complete", resolution: "QUICK", audioByteCount: 1, ...fields });
  await jest.runAllTimersAsync();
}

function listCaptures() {
  return captureList.store.getState().captures;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  captureList = createCaptureList({ onCaptureEnded: jest.fn() });
  onCapture = captureList.createCaptureListener();
});

test("a header tone without a picture adds no capture", async () => {
  await reportSnapshot({ state: "ended", resolution: null });
  expect(listCaptures()).toEqual([]);
});

test("a complete picture is not analysed again when its recording ends", async () => {
  await reportSnapshot();
  await reportSnapshot({ state: "ended" });
  expect(analyzeCapture).toHaveBeenCalledTimes(1);
});

test("a saved picture that grows to a longer preset is unsaved again", async () => {
  await reportSnapshot();
  captureList.markSaved(listCaptures()[0]);
  await reportSnapshot({ resolution: "STANDARD" });
  expect(listCaptures()).toMatchObject([{ resolution: "STANDARD", isSaved: false }]);
});

test("a corrected preset outlasts a later inference", async () => {
  await reportSnapshot();
  captureList.correctResolution(listCaptures()[0].id, "QUICK");
  await reportSnapshot({ resolution: "DETAIL" });
  expect(listCaptures()[0].resolution).toBe("QUICK");
});

test("a picture that was mirrored during its save stays unsaved", async () => {
  await reportSnapshot();
  const [savedCapture] = listCaptures();
  captureList.setOrientation(savedCapture.id, { isMirrored: true });
  captureList.markSaved(savedCapture);
  expect(listCaptures()[0].isSaved).toBe(false);
});

test("beyond the audio budget, the oldest captures keep only their picture", async () => {
  for (const index of [0, 1, 2]) {
    await reportSnapshot({ index, state: "ended", audioByteCount: AUDIO_BUDGET_BYTES / 2 });
  }
  expect(listCaptures().map(({ hasAudio }) => hasAudio)).toEqual([true, true, false]);
});
