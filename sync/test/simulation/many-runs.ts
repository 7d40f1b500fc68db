// npm run test:simulation -- [runs] [seed]
import { simulate } from './simulate';

const [runs = 10_000, seed = Date.now() % 2 ** 31] = process.argv.slice(2).map(Number);
// A fresh server for each batch keeps the photo folder small, and names a short way to a failure.
const BATCH = 250;

const totals = {};
for (let batch = 0; batch * BATCH < runs; batch += 1) {
  const size = Math.min(BATCH, runs - batch * BATCH);
  console.log(`${size} runs from seed ${seed + batch}`);
  for (const [name, count] of Object.entries(await simulate({ seed: seed + batch, runs: size }))) {
    totals[name] = (totals[name] ?? 0) + count;
  }
}
console.table(totals);
