import * as fc from "fast-check";

import { createFakeFileStore } from "../../dev/standIns/fileStore";
import {
  createEntryInput,
  createFaultyFileStore,
  FAULT_KINDS,
  runWithEachFault,
} from "../../test/support/storage";
import { LOG_INDEX_PATH, resolveImagePath } from "./logPaths";
import { createLogStore } from "./logStore";

const CREATED_AT = "2027-01-06T18:42:07.000Z";
const [FIRST, SECOND, THIRD] = ["first", "second", "third"].map((name, index) =>
  createEntryInput({ name, widthPx: index + 1, createdAt: CREATED_AT }),
);

/** Restarts, and expects exactly these entries, each with its PNG, and no other file. */
async function expectStoredEntries(fileStore, expectedInputs) {
  const { entries, wasRecovered } = await createLogStore(fileStore).loadLog();
  const imagePaths = entries.map(({ imagePath }) => resolveImagePath(imagePath));
  const actualInputs = entries.map(({ id, imagePath, ...fields }) => ({
    ...fields,
    pngBytes: fileStore.readFile(resolveImagePath(imagePath)),
  }));
  expect(actualInputs).toEqual(expectedInputs);
  expect(wasRecovered).toBe(false);
  expect(fileStore.listFiles().filter((path) => path !== LOG_INDEX_PATH)).toEqual(
    imagePaths.sort(),
  );
}

describe.each(FAULT_KINDS)("after a restart, an injected %s in any file operation", (faultKind) => {
  test.each([
    ["save", (logStore) => logStore.saveLogEntry(THIRD), [THIRD, SECOND, FIRST]],
    [
      "rename",
      (logStore, id) => logStore.renameLogEntry(id, "renamed"),
      [{ ...SECOND, name: "renamed" }, FIRST],
    ],
    ["delete", (logStore, id) => logStore.deleteLogEntry(id), [FIRST]],
  ])("of a %s leaves the new state if it resolved, else the old", async (_, run, newInputs) => {
    const initialStore = createFakeFileStore();
    await createLogStore(initialStore).saveLogEntry(FIRST);
    await createLogStore(initialStore).saveLogEntry(SECOND);

    const outcomes = await runWithEachFault(initialStore, faultKind, async (fileStore) => {
      const logStore = createLogStore(fileStore);
      const { entries } = await logStore.loadLog();
      return () => run(logStore, entries[0].id);
    });

    for (const { fileStore, isCommitted } of outcomes) {
      await expectStoredEntries(fileStore, isCommitted ? newInputs : [SECOND, FIRST]);
    }
  });

  test("of the very first save leaves that entry or an empty log", async () => {
    const outcomes = await runWithEachFault(
      createFakeFileStore(),
      faultKind,
      (fileStore) => () => createLogStore(fileStore).saveLogEntry(FIRST),
    );
    for (const { fileStore, isCommitted } of outcomes) {
      await expectStoredEntries(fileStore, isCommitted ? [FIRST] : []);
    }
  });
});

const stepArbitrary = fc.record({
  action: fc.constantFrom("save", "save", "rename", "delete"),
  input: fc.constantFrom(FIRST, SECOND, THIRD),
  name: fc.string({ unit: "binary", maxLength: 8 }),
  targetIndex: fc.nat(),
  shouldRestart: fc.boolean(),
  isDiskFull: fc.constantFrom(false, false, false, true),
  faultKind: fc.constantFrom(...FAULT_KINDS),
  // About half of these lie beyond the action's last file operation, and inject nothing.
  faultIndex: fc.nat(30),
});

/** Returns the action's promise, and the inputs that the log should hold if it resolves. */
function runAction(logStore, { action, input, name, targetIndex }, { ids, inputs }) {
  if (action === "save" || ids.length === 0) {
    return [logStore.saveLogEntry(input), [input, ...inputs]];
  }
  const index = targetIndex % ids.length;
  return action === "rename"
    ? [logStore.renameLogEntry(ids[index], name), inputs.with(index, { ...inputs[index], name })]
    : [logStore.deleteLogEntry(ids[index]), inputs.toSpliced(index, 1)];
}

test("any sequence of operations, faults and restarts stores exactly those that resolved", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 25, size: "max" });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const fileStore = createFakeFileStore();
    const faultyStore = createFaultyFileStore(fileStore);
    let logStore = createLogStore(faultyStore);
    let model = { ids: [], inputs: [] };

    for (const step of steps) {
      fileStore.setDiskFull(step.isDiskFull);
      faultyStore.scheduleFault(step.faultKind, step.faultIndex);
      const [result, inputs] = runAction(logStore, step, model);
      const entries = await result.catch(() => null);
      if (entries) model = { ids: entries.map(({ id }) => id), inputs };
      const hasCrashed = step.faultKind === "crash" && faultyStore.hasFailed();
      if (hasCrashed || step.shouldRestart) logStore = createLogStore(faultyStore);
    }

    fileStore.setDiskFull(false);
    await expectStoredEntries(fileStore, model.inputs);
  });
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
