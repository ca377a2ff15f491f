/** Reports a set-up problem as one line, without a stack trace. */
export function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
