import { CHUNK_BUDGET_MS, runChunk, runJob, runJobSync, scaleProgress } from "./jobs";

function* countSteps(stepCount, onStep = () => {}) {
  for (let index = 1; index <= stepCount; index++) {
    onStep();
    yield index / stepCount;
  }
  return stepCount;
}

/** Returns a step callback that advances a mocked Date.now by stepMs. */
function createTimedStep(stepMs) {
  let nowMs = 0;
  jest.spyOn(Date, "now").mockImplementation(() => nowMs);
  return jest.fn(() => (nowMs += stepMs));
}

afterEach(() => jest.restoreAllMocks());

test("a chunk ends before a step that would exceed the budget", () => {
  const runStep = createTimedStep(4);
  runChunk(countSteps(100, runStep));
  expect(runStep).toHaveBeenCalledTimes(Math.floor(CHUNK_BUDGET_MS / 4));
});

test("a step longer than the budget runs alone in its chunk", () => {
  const runStep = createTimedStep(50);
  runChunk(countSteps(100, runStep));
  expect(runStep).toHaveBeenCalledTimes(1);
});

test("runJob resolves with the result of the job", async () => {
  await expect(runJob(countSteps(3))).resolves.toBe(3);
});

test("runJob reports progress after each chunk", async () => {
  const onProgress = jest.fn();
  await runJob(countSteps(2, createTimedStep(50)), { onProgress });
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test("runJob runs no step after its signal is aborted", async () => {
  const controller = new AbortController();
  const runStep = createTimedStep(50);
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(runJob(countSteps(100, runStep), options)).rejects.toThrow("aborted");
  expect(runStep).toHaveBeenCalledTimes(1);
});

test("scaleProgress maps progress onto the given interval", () => {
  expect([...scaleProgress(countSteps(2), 0.5, 1)]).toEqual([0.75, 1]);
});

test("scaleProgress returns the result of the inner job", () => {
  expect(runJobSync(scaleProgress(countSteps(2), 0, 1))).toBe(2);
});
