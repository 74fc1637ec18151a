import { hashPassword } from './accounts/passwords';
import { configuredModel } from './advisor/chatCompletions';
import { exitWith, serve } from './serve';
import { readSettings } from './settings';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  await serve({
    settings,
    hashPassword,
    advisorModel: configuredModel(settings),
    logStream: process.stdout,
  });
}

main().catch(exitWith);
