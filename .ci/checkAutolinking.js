// Fails if a library's native code is left unlinked, other than on purpose.
const assert = require('node:assert/strict');
const { existsSync, readFileSync } = require('node:fs');
const packageJson = require('../package.json');
const overrides = require('../react-native.config').dependencies;

const { project, dependencies } = JSON.parse(
  readFileSync(process.argv[2], 'utf8'),
);
assert(project.android, 'The Android project was not found.');
assert(project.ios?.xcodeProject, 'The Xcode project was not found.');

const nativeLibraries = Object.keys(packageJson.dependencies).filter(name =>
  existsSync(`node_modules/${name}/android/build.gradle`),
);
for (const name of nativeLibraries) {
  for (const platform of ['android', 'ios']) {
    assert(
      dependencies[name]?.platforms[platform] ||
        overrides[name]?.platforms[platform] === null,
      `${name} is not linked on ${platform}.`,
    );
  }
}
console.log(`${nativeLibraries.length} native libraries are linked.`);
