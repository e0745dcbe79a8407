import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { planImport } from '../../src/services/customItems/planImport';
import { TORQUE_FILE_LIMIT } from '../../src/services/customItems/torqueCsv';
import { readTextFile } from '../../src/services/files/pickTextFile';
import { exitWithError, printJson } from './output';

async function parseItems(filePath) {
  const file = { byteCount: statSync(filePath).size, readText: () => readFile(filePath, 'utf8') };
  let itemCount = 0;
  const entries = planImport(await readTextFile(file, TORQUE_FILE_LIMIT), {
    existingItems: [],
    createId: () => `item${++itemCount}`,
  });
  return {
    items: entries.filter(({ definition }) => definition).map(({ definition }) => definition),
    errors: entries
      .filter(({ reason }) => reason)
      .map(({ line, name, reason }) => ({ line, name, message: reason })),
  };
}

if (process.argv.length !== 3) exitWithError('Usage: npm run -s items:parse -- FILE');

// npm runs scripts in the project root; INIT_CWD is the directory that the user was in.
parseItems(path.resolve(process.env.INIT_CWD ?? '', process.argv[2])).then(
  printJson,
  ({ message }) => {
    printJson({ items: [], errors: [{ message }] });
    process.exitCode = 1;
  },
);
