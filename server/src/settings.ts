import { z } from 'zod';

const perMinute = z.coerce.number().int().positive();

const proxySchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

// Never `true` or a number of hops, with which any client could name its own address.
const proxiesSchema = z
  .string()
  .refine(
    list =>
      list === 'false' ||
      list
        .split(',')
        .every(proxy => proxySchema.safeParse(proxy.trim()).success),
    "must be the proxies' addresses, such as 127.0.0.1 or 10.0.0.0/8",
  )
  .transform(list => list !== 'false' && list);

const settingsSchema = z
  .object({
    DATABASE_URL: z
      .string('is required')
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    TOKEN_SECRET: z
      .string('is required')
      .min(32, 'needs at least 32 characters'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    TRUST_PROXY: proxiesSchema.default(false),
    RATE_LIMIT_PER_MINUTE: perMinute.default(600),
    AUTH_RATE_LIMIT_PER_MINUTE: perMinute.default(120),
    MEDIA_QUOTA_MB: z.coerce.number().int().positive().default(5000),
    MIN_APP_VERSION: z
      .string()
      .regex(/^\d+\.\d+\.\d+$/, 'must look like 1.2.0')
      .default('0.0.0'),
    ADVISOR_URL: z.url({ protocol: /^https?$/ }).optional(),
    ADVISOR_KEY: z.string().optional(),
    ADVISOR_MODEL: z.string().optional(),
  })
  .refine(settings => !settings.ADVISOR_URL || settings.ADVISOR_MODEL, {
    path: ['ADVISOR_MODEL'],
    error: 'is required with ADVISOR_URL',
  });

export type Settings = z.output<typeof settingsSchema>;

/** Throws one error naming every setting at fault. An empty value is unset. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    const errors = result.error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(`Check the server's settings. ${errors.join('; ')}.`);
  }
  return result.data;
}
