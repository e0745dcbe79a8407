export function printJson(value) {
  process.stdout.write(`${JSON.stringify(value)}\n`);
}

export function exitWithError(message) {
  console.error(message);
  process.exit(1);
}
