import { createHash } from "node:crypto";

/** Returns 16 hexadecimal digits that identify `data`. */
export function hashBytes(data: string | Uint8Array): string {
  return createHash("sha256").update(data).digest("hex").slice(0, 16);
}

export function hashJson(value: unknown): string {
  return hashBytes(JSON.stringify(value));
}
