import { describeError } from './errors.js';

/** Runs a command-line entry point. On failure, prints one message and exits with code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}
