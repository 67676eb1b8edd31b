import { z } from 'zod';

import type { SignInLimits } from './features/auth/signInLimiter';

export interface ServerConfig {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  /** Shared by all server processes. */
  photoDirectory: string;
  host: string;
  /** 0 selects a free port. */
  port: number;
  logLevel: string;
  /** Addresses and CIDR ranges whose `X-Forwarded-For` is trusted. */
  trustedProxies?: string[];
  signInLimits?: SignInLimits;
}

const PORT_MESSAGE = 'must be an integer in [0, 65535]';

// A /0 range would let every client choose its own address.
const proxySchema = z
  .union(
    [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
    'must be an IP address or CIDR range',
  )
  .refine(proxy => !proxy.endsWith('/0'), 'must not be a /0 range');

const databaseEnvironmentSchema = z.object({
  // Not z.url(): the URL of a Unix socket connection has no host.
  DATABASE_URL: z
    .string('must be set')
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL')
    .refine(
      url => URL.canParse(url.replace('@/', '@localhost/')),
      'must be a valid URL; percent-encode the password',
    ),
});

const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must be an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z
    .string('must be set')
    .includes('@', 'must contain an e-mail address'),
  PHOTO_DIRECTORY: z.string('must be set').min(1, 'must not be empty'),
  HOST: z
    .union([z.ipv6(), z.hostname()], 'must be an IP address or host name')
    .default('127.0.0.1'),
  PORT: z
    .string()
    .trim()
    .regex(/^\d+$/, PORT_MESSAGE)
    .transform(Number)
    .pipe(z.number().max(65_535, PORT_MESSAGE))
    .default(3000),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
  TRUSTED_PROXIES: z
    .string()
    .default('')
    .transform(list =>
      list
        .split(',')
        .map(proxy => proxy.trim())
        .filter(Boolean),
    )
    .pipe(z.array(proxySchema)),
});

export function readServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const settings = parseEnvironment(serverEnvironmentSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    photoDirectory: settings.PHOTO_DIRECTORY,
    host: settings.HOST,
    port: settings.PORT,
    logLevel: settings.LOG_LEVEL,
    trustedProxies: settings.TRUSTED_PROXIES,
  };
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

/** The error omits the values, since the URLs can contain passwords. */
function parseEnvironment<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): Settings {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const issues = result.error.issues.map(
    ({ path, message }) => `${String(path[0])}: ${message}`,
  );
  throw new Error(issues.join('; '));
}
