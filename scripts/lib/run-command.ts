import { getErrorMessage } from "./errors";

/** Prints the message of `error`, without a stack trace, and sets a non-zero exit code. */
export function reportFailure(error: unknown): void {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
}

export function runCommand(command: () => Promise<void> | void): void {
  Promise.resolve().then(command).catch(reportFailure);
}
