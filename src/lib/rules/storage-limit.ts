/** Android writes a value of any size, but cannot read back a row above 2 MiB. */
export const MAX_STORED_VALUE_BYTES = 2_000_000;

export function isWithinStorageLimit(value: string): boolean {
  return new TextEncoder().encode(value).length <= MAX_STORED_VALUE_BYTES;
}
