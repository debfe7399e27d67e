import { createHash } from "node:crypto";

/** Returns 16 hexadecimal digits that identify the JSON form of `value`. */
export function hashJson(value: unknown): string {
  return createHash("sha256").update(JSON.stringify(value)).digest("hex").slice(0, 16);
}
