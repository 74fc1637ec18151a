// Fails if a release bundle is too large, or holds anything that must not ship.
const assert = require('node:assert/strict');
const { readFileSync, statSync } = require('node:fs');
const { relative } = require('node:path');

const MAX_MEGABYTES = 5.5;
const UNSHIPPED = /^(bench|dev|server|test|node_modules\/react-native-web)\//;

const bundle = process.argv[2];

const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
const paths = sources.map(source => relative('.', source));
assert(paths.includes('index.js'), 'The source map names no file of ours.');
const strays = paths.filter(path => UNSHIPPED.test(path));
assert(strays.length === 0, `${bundle} holds ${strays.join(', ')}.`);

const megabytes = statSync(bundle).size / 1e6;
const size = `${bundle} is ${megabytes.toFixed(2)} MB`;
assert(megabytes < MAX_MEGABYTES, `${size}; the limit is ${MAX_MEGABYTES}.`);
console.log(`${size} and holds only what ships.`);
