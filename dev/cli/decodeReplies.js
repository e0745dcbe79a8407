import { createInterface } from 'node:readline';
import * as z from 'zod/mini';
import { decodeReply } from './decodeReply';
import { printJson } from './output';

const exchangeSchema = z.object({
  protocol: z.union([z.string(), z.number()]),
  headers: z.boolean(),
  request: z.string().check(z.minLength(2)),
  reply: z.string(),
});

createInterface({ input: process.stdin }).on('line', (line) => {
  if (line.trim() === '') return;
  try {
    printJson(decodeReply(exchangeSchema.parse(JSON.parse(line.trim()))));
  } catch (error) {
    printJson({ error: error.issues ? z.prettifyError(error) : error.message });
    process.exitCode = 1;
  }
});
