import { ConfigurationError } from '../config.js';

/** A fault in a file, source or argument that the operator can correct. */
export class InputError extends ConfigurationError {}

export function createLineError(lineNumber: number, message: string): InputError {
  return new InputError(`line ${lineNumber}: ${message}`);
}

function runWithErrorPrefix<Result>(prefix: string, operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    if (error instanceof InputError) throw new InputError(prefix + error.message);
    throw error;
  }
}

/** Adds `lineNumber` to the message of an InputError that `operation` throws. */
export function runAtLine<Result>(lineNumber: number, operation: () => Result): Result {
  return runWithErrorPrefix(`line ${lineNumber}: `, operation);
}

/** Adds `location` to the message of an InputError that `operation` throws. */
export function runInFile<Result>(location: string, operation: () => Result): Result {
  return runWithErrorPrefix(`${location}: `, operation);
}
