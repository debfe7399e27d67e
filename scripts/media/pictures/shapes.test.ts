import { expect, test } from "@jest/globals";
import { drawIcon } from "./shapes";

test("an unknown icon is an error that names it", () => {
  expect(() => drawIcon("no-such-icon", { x: 0, y: 0, radius: 1 }, "#FFF")).toThrow("no-such-icon");
});
