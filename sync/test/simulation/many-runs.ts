// npm run test:simulation -- [runs] [seed]
import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const [runs = 10_000, firstSeed = Date.now() % 2 ** 30] = process.argv.slice(2).map(Number);
// Each batch has a process and a seed of its own, so a failure can be replayed on its own.
const BATCH = 250;

const batches = Array.from({ length: Math.ceil(runs / BATCH) }, (_, index) => ({
  runs: Math.min(BATCH, runs - index * BATCH),
  seed: firstSeed + index,
}));
const totals = {};

async function work() {
  for (let batch; (batch = batches.shift());) {
    const command = [
      ...process.execArgv,
      join(import.meta.dirname, 'one-batch.ts'),
      JSON.stringify(batch),
    ];
    const { stdout } = await promisify(execFile)(process.execPath, command);
    for (const [name, count] of Object.entries(JSON.parse(stdout)))
      totals[name] = (totals[name] ?? 0) + count;
    console.log(`${batch.runs} runs from seed ${batch.seed} kept every promise`);
  }
}

await Promise.all(Array.from({ length: availableParallelism() }, work));
console.table(totals);
