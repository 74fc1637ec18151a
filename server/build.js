const { buildSync } = require('esbuild');
const domain = require('../domain/package.json');
const server = require('./package.json');

// The domain is TypeScript source, so it is the one package that gets inlined.
const external = Object.keys({
  ...server.dependencies,
  ...domain.dependencies,
}).filter(name => name !== domain.name);

buildSync({
  entryPoints: ['src/main.ts', 'src/operate.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external,
});
