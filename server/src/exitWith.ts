// Ends a command with its reason and no stack trace.
export function exitWith(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
