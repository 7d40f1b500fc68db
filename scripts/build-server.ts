import { build } from 'esbuild';
import product from '../package.json' with { type: 'json' };

// The workspaces go into the bundle; an installed package has only the root's dependencies.
await build({
  entryPoints: ['server/src/cli.ts'],
  outfile: 'server/dist/cli.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(product.dependencies),
  logLevel: 'warning',
});
