// Gradle and Xcode run this before they bundle a release, so that a wrong
// setting stops the build rather than the app.
import { existsSync } from 'node:fs';
import { checkBuildSettings } from '../src/runtime/buildSettings';

// The files that react-native-dotenv reads for a release, strongest first.
const ENV_FILES = [
  '.env.production.local',
  '.env.local',
  '.env.production',
  '.env',
];

for (const file of ENV_FILES.filter(existsSync)) {
  process.loadEnvFile(file);
}

for (const name of ['SUPPORT_CONTACT', 'DATA_CONTROLLER']) {
  if (!process.env[name]) {
    throw new Error(
      `Set ${name} in .env. A release's privacy notice shows it.`,
    );
  }
}

const { apiUrl } = checkBuildSettings(
  { apiUrl: process.env.API_URL },
  'release',
);
console.log(`This release talks to ${apiUrl}`);
