import { resolve } from 'node:path';
import { z } from 'zod';

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be like https://dispatch.example.com', abort: true })
    .refine((url) => new URL(url).pathname === '/', 'must have no path')
    .transform((url) => new URL(url).origin)
    .optional(),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((folder) => resolve(folder)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must begin with postgres://')
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must begin with smtp:// or smtps://' })
    .optional(),
  MAIL_FROM: z.string().optional(),
  // "true" also trusts a proxy on a private network. Trusting every hop would let any caller choose
  // their own address.
  TRUST_PROXY: z
    .string()
    .default('loopback')
    .transform((value) => {
      const trusted = z.stringbool().safeParse(value);
      return trusted.success ? trusted.data && 'loopback,linklocal,uniquelocal' : value;
    }),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
});

export type Settings = z.infer<typeof environmentSchema>;

/** A variable that is set to nothing counts as not set. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new Error(error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'));
}

/** The address that links carry. */
export function publicUrlOf({ PUBLIC_URL, HOST }: Settings, port: number): string {
  return PUBLIC_URL ?? localUrl(HOST, port);
}

export function localUrl(host: string, port: number): string {
  if (host === '0.0.0.0' || host === '::') return `http://localhost:${port}`;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}
