/** A configuration problem that the operator can fix from the message alone. */
export class StartupError extends Error {}

/** Runs an entry point. A StartupError ends the process with one line on stderr instead of a stack trace. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
}
