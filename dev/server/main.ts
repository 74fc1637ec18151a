import { hashPassword } from '../../server/src/accounts/passwords';
import { exitWith, serve } from '../../server/src/serve';
import { addDemoDataOnce } from '../demo';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/logins';
import { cannedAdvisor } from './cannedAdvisor';
import { createDevDatabaseIfMissing } from './databases';
import { errorsOnly } from './errorLog';
import { devSettings } from './settings';

async function main(): Promise<void> {
  const settings = devSettings(process.env);
  await createDevDatabaseIfMissing();
  const app = await serve({
    settings,
    hashPassword,
    advisorModel: cannedAdvisor,
    logStream: errorsOnly,
  });
  await addDemoDataOnce(settings);

  console.log(`API: ${app.listeningOrigin}`);
  console.log(`Test logins, with the password ${DEMO_PASSWORD}:`);
  for (const [role, email] of Object.entries(DEMO_LOGINS)) {
    console.log(`  ${role}: ${email}`);
  }
}

main().catch(exitWith);
