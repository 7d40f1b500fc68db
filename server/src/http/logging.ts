import type { FastifyError, FastifyServerOptions } from 'fastify';

export interface LogSettings {
  level: string;
  stream: { write(line: string): void };
}

/** Logs are built from a few named parts, since queries, headers and bodies all carry secrets. */
export function loggerOptions(settings: LogSettings): FastifyServerOptions['logger'] {
  return {
    ...settings,
    serializers: {
      req: ({ method, url, ip }) => ({ method, url: url.split('?')[0], remoteAddress: ip }),
      err: ({ name, message, stack = '', code }: FastifyError) => ({
        type: name,
        message,
        stack,
        code,
      }),
    },
  };
}
