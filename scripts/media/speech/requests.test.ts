import { expect, test } from "@jest/globals";
import { getReplySpeakerId } from "./requests";

test.each(["carmen", "mateo"])("replies to %s use another voice", (partner) => {
  expect(getReplySpeakerId({ partner })).not.toBe(partner);
});
