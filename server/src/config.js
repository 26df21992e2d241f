import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@'),
  AUTH_SECRET: z.string().min(32),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'Expected an http:// or https:// URL' }),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export function parseConfig(environment) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const lines = error.issues.map(({ path: [name], message }) =>
      environment[name] ? `${name} is invalid. ${message}.` : `${name} is not set.`,
    );
    throw new Error(lines.join('\n'));
  }

  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    authSecret: data.AUTH_SECRET,
    publicUrl: data.PUBLIC_URL.replace(/\/+$/, ''),
    host: data.HOST,
    port: data.PORT,
    proxyCount: data.PROXY_COUNT,
    logLevel: data.LOG_LEVEL,
  };
}
