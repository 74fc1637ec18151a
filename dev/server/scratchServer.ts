// The entry point of `startServerProcess`.
import { exitWith, serve } from '../../server/src/serve';
import { cannedAdvisor } from './cannedAdvisor';
import { errorsOnly } from './errorLog';
import { devSettings } from './settings';

process.on('disconnect', () => process.exit());

serve({
  settings: devSettings(process.env),
  advisorModel: cannedAdvisor,
  logStream: errorsOnly,
})
  .then(app => {
    // A test worker that is busy compiling would miss the closing of an idle socket.
    app.server.keepAliveTimeout = 0;
    process.send?.(app.listeningOrigin);
  })
  .catch(exitWith);
