import { defineConfig } from 'vitest/config';

// Each breaks one guarantee as the source is loaded, and names the promise that must then fail.
const mutants = {
  'the server does not recognise a repeated action': {
    file: 'server/src/features/reports/actions.ts',
    edits: [
      ['if (earlier) {', 'if (false) {'],
      ['    .execute();\n  return outcome;', '    .onConflict((row) => row.doNothing())$&'],
    ],
    caughtBy: 'every saved report reaches the office exactly once',
  },
  'the phone writes its queue before its list': {
    file: 'sync/src/replay/courier.ts',
    edits: [
      [
        'const remarks = flags.map(describeFlag);',
        '$& await this.records.changeOutbox((outbox) => acceptStep(outbox, step, []));',
      ],
    ],
    caughtBy: 'the stored list still shows its job as open',
  },
  'the phone deletes a photo before its queue says so': {
    file: 'sync/src/replay/courier.ts',
    edits: [
      [
        'await this.records.changeOutbox((outbox) => endAction(outbox, photo));',
        'await this.device.photos.remove(photoFileName(photo.id)); $&',
      ],
    ],
    caughtBy: 'a photo that is still needed has no file',
  },
  'containers follow the time of the sync': {
    file: 'server/src/features/containers/moves.ts',
    edits: [['if (at < lastStepAt(container) || (', 'if ((']],
    caughtBy: 'a container is not where it physically stands',
  },
  'a move that was taken back still counts': {
    file: 'server/src/features/containers/moves.ts',
    edits: [
      [
        "await write.db.deleteFrom('container_moves').where('arrival', '=', arrival).execute();",
        '',
      ],
    ],
    caughtBy: 'the inventory has other containers than the yard',
  },
  'the phone sends nothing again after a restore': {
    file: 'sync/src/sent/catch-up.ts',
    edits: [['for (const report of reports) enqueueAgain(outbox, report);', '']],
    caughtBy: 'every saved report reaches the office exactly once',
  },
};

function mutate({ file, edits }) {
  const edit = (source, [from, to]) => {
    if (!source.includes(from)) throw new Error(`${file} no longer contains ${from}`);
    return source.replace(from, to);
  };
  return {
    name: 'mutate',
    enforce: 'pre',
    transform: (source, id) => (id.endsWith(file) ? edits.reduce(edit, source) : undefined),
  };
}

export default defineConfig({
  test: {
    projects: Object.entries(mutants).map(([name, mutant]) => ({
      plugins: [mutate(mutant)],
      test: {
        name,
        include: ['sync/test/simulation/mutant.check.ts'],
        provide: { caughtBy: mutant.caughtBy },
        testTimeout: 900_000,
      },
    })),
  },
});
