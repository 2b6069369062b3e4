import { readFileSync } from 'node:fs';

import { z } from 'zod';

const LOOPBACK_HOST = /^(localhost|::1|127(\.\d{1,3}){3})$/;

const fileContent = z.string().transform((path, context) => {
  try {
    return readFileSync(path);
  } catch {
    context.addIssue(`cannot read ${path}`);
    return z.NEVER;
  }
});

const proxyAddresses = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .pipe(
    z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'expected IP addresses or CIDR ranges')),
  );

const databaseSchema = z.object({
  DATABASE_URL: z.string('required').regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
});

const serverSchema = databaseSchema
  .extend({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('expected a port number').int().min(0).max(65535).default(4000),
    MEDIA_DIR: z.string('required'),
    SMTP_URL: z.string('required').regex(/^smtps?:\/\/./, 'expected an smtp:// or smtps:// URL'),
    MAIL_FROM: z.string('required').includes('@', 'expected an e-mail address'),
    TLS_CERT_FILE: fileContent.optional(),
    TLS_KEY_FILE: fileContent.optional(),
    TLS_PROXY: proxyAddresses.optional(),
    AUTH_REQUESTS_PER_MINUTE: z.coerce.number('expected a number').int().min(1).optional(),
  })
  .refine((config) => !config.TLS_CERT_FILE === !config.TLS_KEY_FILE, {
    path: ['TLS_CERT_FILE'],
    error: 'must be set together with TLS_KEY_FILE',
  })
  .refine((config) => isLoopbackHost(config.HOST) || config.TLS_CERT_FILE || config.TLS_PROXY, {
    path: ['HOST'],
    error: 'listening beyond loopback requires TLS_CERT_FILE and TLS_KEY_FILE, or TLS_PROXY',
  });

export function isLoopbackHost(host: string): boolean {
  return LOOPBACK_HOST.test(host);
}

function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.Dict<string>,
): z.output<Schema> {
  const settings = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(settings));
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  throw new Error(`Invalid settings:\n${lines.join('\n')}`);
}

export function readServerConfig(environment: NodeJS.Dict<string>) {
  return parseEnvironment(serverSchema, environment);
}

export function readDatabaseUrl(environment: NodeJS.Dict<string>): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}
