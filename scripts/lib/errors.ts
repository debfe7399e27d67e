export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Throws one error that lists `problems`, if there are any. */
export function assertNoProblems(problems: string[]): void {
  if (problems.length > 0) {
    throw new Error(problems.join("\n"));
  }
}
