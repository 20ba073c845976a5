/** Returns the script's only argument. Prints `usage` and exits if there is not exactly one. */
export function readPathArgument(usage: string): string {
  const scriptArguments = process.argv.slice(2);
  if (scriptArguments.length !== 1) {
    console.error(`Usage: ${usage}`);
    process.exit(2);
  }
  return scriptArguments[0];
}
