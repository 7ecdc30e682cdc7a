import { toDraft, toPartContent } from "../../src/context/part/partContent";
import { createPart } from "../support/recordFactories";

test("a mistyped blank is still invalid after its draft is stored as JSON", () => {
  const content = { ...toPartContent({ part: createPart() }, ""), blankLengthMm: NaN };

  const draft = JSON.parse(JSON.stringify(toDraft("part-1", content)));

  expect(toPartContent({ draft }, "").blankLengthMm).toBeNaN();
});
