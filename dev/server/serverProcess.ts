import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export interface ServerProcess {
  url: string;
  pid: number;
  kill(): Promise<void>;
}

/** The real server in a process of its own, on a free port, with no demo data. */
export async function startServerProcess(
  databaseUrl: string,
  env?: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = fork(path.join(__dirname, 'scratchServer.ts'), {
    execArgv: ['--import', 'tsx'],
    env: {
      ...process.env,
      ...env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
    },
  });
  const exited = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exited]);
  if (typeof url !== 'string') {
    throw new Error('The server did not start.');
  }
  return {
    url,
    pid: child.pid as number,
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
