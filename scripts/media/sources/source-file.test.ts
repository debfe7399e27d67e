import { expect, test } from "@jest/globals";
import { z } from "zod";
import { translationSchema } from "./field-schemas";
import { getLocation, parseSource } from "./source-file";

const schema = z.strictObject({ id: z.int(), lines: z.array(translationSchema) });
const SOURCE = "id: 1\nlines:\n  - Hola. | 안녕.\n  - Adiós. | 잘 가.\n";

test("a copy of a row keeps its file and line", () => {
  const { data } = parseSource("a.yaml", SOURCE, schema);
  expect(getLocation({ ...data.lines[1] })).toBe("a.yaml:4");
});

test("every schema violation is reported with its line", () => {
  const { problems } = parseSource("a.yaml", "id: one\nlines:\n  - Hola.\n", schema);
  expect(problems).toEqual([
    expect.stringMatching(/^a.yaml:1: id: /),
    'a.yaml:3: lines.0: Expected "es | ko"',
  ]);
});

test("a syntax error is reported with its line", () => {
  const { problems } = parseSource("a.yaml", "id: 1\nlines:\n  - [Hola], Mina. | 안녕.\n", schema);
  expect(problems).toEqual([expect.stringMatching(/^a.yaml:3: /)]);
});

test.each([
  ["a BOM", `\uFEFF${SOURCE}`],
  ["CRLF", SOURCE.replaceAll("\n", "\r\n")],
  ["decomposed accents and Hangul", SOURCE.normalize("NFD")],
  ["non-breaking spaces", SOURCE.replaceAll(" ", "\u00A0")],
  ["a tab between words", SOURCE.replace("잘 가", "잘\t가")],
])("a file with %s gives the same result as a clean one", (_description, savedSource) => {
  expect(parseSource("a.yaml", savedSource, schema)).toEqual(parseSource("a.yaml", SOURCE, schema));
});

test("invalid UTF-8 is reported with its line", () => {
  const { problems } = parseSource("a.yaml", SOURCE.replace("잘", "\uFFFD"), schema);
  expect(problems).toEqual([expect.stringContaining("a.yaml:4: Invalid UTF-8")]);
});
