import { getErrorMessage } from "@/scripts/lib/errors";
import { formatSourceMessage } from "@/scripts/media/sources/source-file";

/** Returns no problem if `isValid`, otherwise `message` with the file and line of `source`. */
export function checkCondition(isValid: boolean, source: object, message: string): string[] {
  return isValid ? [] : [formatSourceMessage(source, message)];
}

/** Returns the message of the error that `callback` throws, if any. */
export function catchProblem(callback: () => unknown): string[] {
  try {
    callback();
    return [];
  } catch (error) {
    return [getErrorMessage(error)];
  }
}
