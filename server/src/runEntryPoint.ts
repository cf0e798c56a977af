import { StartupError } from './config.ts';

/** Runs `start`, and reports a StartupError as one line with exit code 1. */
export async function runEntryPoint(start: () => Promise<void>): Promise<void> {
  try {
    await start();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
