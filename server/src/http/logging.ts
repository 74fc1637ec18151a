import type { FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/** Logs the route's pattern, never its address: queries hold names and phones. */
export function loggerFor(stream?: LogStream): FastifyServerOptions['logger'] {
  return (
    stream && {
      stream,
      serializers: {
        req: request => ({
          method: request.method,
          route: request.routeOptions.url,
        }),
      },
    }
  );
}
