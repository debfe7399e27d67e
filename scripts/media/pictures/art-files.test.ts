import { expect, test } from "@jest/globals";
import { parseArt } from "./art-files";

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 8 8">\n<g></g>\n</svg>\n';

test.each([
  ["a BOM", `\uFEFF${SVG}`],
  ["CRLF", SVG.replaceAll("\n", "\r\n")],
  ["an XML declaration", `<?xml version="1.0" encoding="UTF-8"?>\n${SVG}`],
])("a drawing with %s gives the same markup as a clean one", (_description, savedSvg) => {
  expect(parseArt("a.svg", savedSvg)).toBe(parseArt("a.svg", SVG));
});

test("a syntax error names its file and line", () => {
  expect(() => parseArt("a.svg", SVG.replace("</g>", ""))).toThrow(/^a\.svg: .* at 3:/);
});
