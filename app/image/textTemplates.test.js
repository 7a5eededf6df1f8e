import { MAX_CALLSIGN_LENGTH } from "../utils/callsign";
import { MAX_TEXT_LENGTH } from "./text";
import { createTextTemplates } from "./textTemplates";

function createTexts(callsign) {
  return createTextTemplates(callsign).map(({ text }) => text);
}

test("every template is signed with the callsign on its own line", () => {
  expect(createTexts("N0CALL")).toEqual(Array(3).fill(expect.stringMatching(/DE\nN0CALL$/)));
});

test("without a callsign, no template has a dangling DE", () => {
  expect(createTexts("")).toEqual(["CQ CQ", "UR 599", "TNX 73"]);
});

test("the longest callsign keeps every template within the length limit", () => {
  const lengths = createTexts("W".repeat(MAX_CALLSIGN_LENGTH)).map((text) => text.length);
  expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_TEXT_LENGTH);
});
