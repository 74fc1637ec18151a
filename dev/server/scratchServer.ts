// The entry point of `startServerProcess`.
import { hashPassword } from '../../server/src/accounts/passwords';
import { exitWith, serve } from '../../server/src/serve';
import { cannedAdvisor } from './cannedAdvisor';
import { errorsOnly } from './errorLog';
import { quickHash } from './quickHash';
import { devSettings } from './settings';

process.on('disconnect', () => process.exit());

serve({
  settings: devSettings(process.env),
  hashPassword: process.env.NODE_ENV === 'test' ? quickHash : hashPassword,
  advisorModel: cannedAdvisor,
  logStream: errorsOnly,
})
  .then(app => {
    // A test worker that is busy compiling would miss the closing of an idle socket.
    app.server.keepAliveTimeout = 0;
    process.send?.(app.listeningOrigin);
  })
  .catch(exitWith);
