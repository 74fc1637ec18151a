import { exitWith, serve } from '../../server/src/serve';
import { cannedAdvisor } from './cannedAdvisor';
import { createDevDatabaseIfMissing } from './databases';
import { errorsOnly } from './errorLog';
import { devSettings } from './settings';

async function main(): Promise<void> {
  await createDevDatabaseIfMissing();
  const app = await serve({
    settings: devSettings(process.env),
    advisorModel: cannedAdvisor,
    logStream: errorsOnly,
  });
  console.log(`API: ${app.listeningOrigin}`);
}

main().catch(exitWith);
