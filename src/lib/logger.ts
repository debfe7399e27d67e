const MAX_ENTRY_COUNT = 200;

const entries: string[] = [];

export function appendLog(message: string): void {
  entries.push(`${new Date().toISOString()} ${message}`);
  if (entries.length > MAX_ENTRY_COUNT) entries.shift();
}

/** Appends `error` with its stack trace. Usable as a promise rejection handler. */
export function appendErrorLog(error: unknown): void {
  appendLog(error instanceof Error ? (error.stack ?? error.message) : String(error));
}

export function getLogText(): string {
  return entries.join("\n");
}
