import type { LogStream } from '../../server/src/http/logging';

const ERROR_LEVEL = 50;

/** Prints the server's errors, and none of its request lines. */
export const errorsOnly: LogStream = {
  write(line) {
    const { level, stack, msg } = JSON.parse(line);
    if (level >= ERROR_LEVEL) {
      process.stderr.write(`${stack ?? msg}\n`);
    }
  },
};
