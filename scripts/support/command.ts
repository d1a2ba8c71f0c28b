import { parseArgs, type ParseArgsConfig } from 'node:util';

/** A fault in what the user gave. It is printed as a sentence, with no stack trace. */
export class InputError extends Error {}

/** Runs `read`, and says where its input was when it refuses it. */
export function readingAt<Result>(place: string, read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw error instanceof InputError ? new InputError(`${place}: ${error.message}`) : error;
  }
}

export function readArguments<Config extends ParseArgsConfig>(usage: string, config: Config) {
  try {
    return parseArgs(config);
  } catch (error) {
    throw new InputError(`${(error as Error).message}\n${usage}`);
  }
}

export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof InputError ? error.message : error);
    process.exitCode = 1;
  });
}
