import { readFileSync } from "node:fs";
import { type Document, isNode, LineCounter, parseDocument } from "yaml";
import type { z } from "zod";

/** A symbol key survives object spread, and stays out of JSON and `Object.entries`. */
const LOCATION = Symbol("location");

/** What `TextDecoder` returns for bytes that are not UTF-8. */
const REPLACEMENT_CHARACTER = "\uFFFD";

/** `data` is `null` if there are `problems`. Each problem is "file:line: message". */
type SourceResult<Data> = { data: Data | null; problems: string[] };

/** Returns the "file:line" of any object or row read from a source file, or of a copy of one. */
export function getLocation(source: object): string {
  return LOCATION in source ? String(source[LOCATION]) : "(unknown location)";
}

export function formatSourceMessage(source: object, message: string): string {
  return `${getLocation(source)}: ${message}`;
}

export function createSourceError(source: object, message: string): Error {
  return new Error(formatSourceMessage(source, message));
}

/** Returns the character offset of the node at `keys`, or of its nearest existing ancestor. */
function getNodeOffset(document: Document, keys: PropertyKey[]): number {
  const node = document.getIn(keys, true);
  if (isNode(node)) {
    return node.range?.[0] ?? 0;
  }
  return keys.length === 0 ? 0 : getNodeOffset(document, keys.slice(0, -1));
}

/** Composes accents and Hangul, and replaces Unicode spaces and tabs inside a line by plain spaces. */
function normalizeSource(text: string): string {
  return text
    .normalize("NFC")
    .replace(/\p{Space_Separator}/gu, " ")
    .replace(/(?<=\S)[ \t]+/g, " ");
}

/** Parses the YAML `text` by `schema`, and records the location of each object for `getLocation`. */
export function parseSource<Data>(
  filePath: string,
  text: string,
  schema: z.ZodType<Data>,
): SourceResult<Data> {
  const lineCounter = new LineCounter();
  const options = { lineCounter, prettyErrors: false, stringKeys: true };
  const source = normalizeSource(text);
  const document = parseDocument(source, options);

  function formatLocation(offset: number): string {
    return `${filePath}:${Math.max(1, lineCounter.linePos(offset).line)}`;
  }

  function attachLocations(value: unknown, keys: string[]): void {
    if (typeof value === "object" && value !== null) {
      Object.entries(value).forEach(([key, child]) => attachLocations(child, [...keys, key]));
      Object.assign(value, { [LOCATION]: formatLocation(getNodeOffset(document, keys)) });
    }
  }

  if (source.includes(REPLACEMENT_CHARACTER)) {
    const location = formatLocation(source.indexOf(REPLACEMENT_CHARACTER));
    return { data: null, problems: [`${location}: Invalid UTF-8. Save the file as UTF-8.`] };
  }
  if (document.errors.length > 0) {
    // Later syntax errors are mostly consequences of the first.
    const { pos, message } = document.errors[0];
    return { data: null, problems: [`${formatLocation(pos[0])}: ${message}`] };
  }
  const result = schema.safeParse(document.toJS());
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) =>
        `${formatLocation(getNodeOffset(document, path))}: ${path.join(".")}: ${message}`,
    );
    return { data: null, problems };
  }
  attachLocations(result.data, []);
  return { data: result.data, problems: [] };
}

export function readSourceFile<Data>(
  filePath: string,
  schema: z.ZodType<Data>,
): SourceResult<Data> {
  return parseSource(filePath, new TextDecoder().decode(readFileSync(filePath)), schema);
}
