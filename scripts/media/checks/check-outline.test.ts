import { expect, test } from "@jest/globals";
import { checkOutline } from "./check-outline";

function checkUnit(topicIds: number[], scriptIds: number[]) {
  return checkOutline({
    outline: { units: [{ topicIds }], rehearsals: [] },
    topics: scriptIds.map((id) => ({ id })),
  });
}

test("a topic that no unit lists is reported", () => {
  expect(checkUnit([1], [1, 2])).toEqual([
    expect.stringContaining("Expected topic 2 in the topicIds"),
  ]);
});

test("a listed topic without a script is reported", () => {
  expect(checkUnit([1, 2], [1])).toEqual([expect.stringContaining("Topic 2 has no valid script")]);
});
