import { iceServerSchema, type IceServer } from '@home-nursing/domain/schemas';
import { z } from 'zod';

import { SetupError } from './errors';
import { DEFAULT_HOST, DEFAULT_PORT } from './http/addresses';

/** As DATA_DIR, keeps the embedded database in memory. */
export const IN_MEMORY = 'memory://';

export type Environment = Record<string, string | undefined>;

export interface DatabaseSettings {
  dataDir: string;
  databaseUrl?: string;
  databasePoolSize: number;
}

export interface Settings extends DatabaseSettings {
  host: string;
  port: number;
  publicUrl?: string;
  operatorKey: string;
  codeWebhookUrl?: string;
  callWebhookUrl?: string;
  webhookTimeoutMs: number;
  codesPerIpPerHour: number;
  iceServers: IceServer[];
  trustProxy?: string;
  logLevel: string;
}

function wholeNumber(min: number, max: number): z.ZodCoercedNumber {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

function parseJson(text: unknown): unknown {
  try {
    return JSON.parse(String(text));
  } catch {
    return text;
  }
}

const webAddress = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
  .regex(/^\w+:\/\/[^@/]*(\/|$)/, 'must not hold a user name or password: put a secret in its path or query');

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const databaseSchema = z.object({
  DATA_DIR: z.string().default('.data/server'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address')
    .optional(),
  DATABASE_POOL_SIZE: wholeNumber(1, 500).default(16),
});

const serverSchema = z.object({
  HOST: z.string().default(DEFAULT_HOST),
  PORT: wholeNumber(0, 65_535).default(DEFAULT_PORT),
  PUBLIC_URL: webAddress.optional(),
  OPERATOR_KEY: z
    .string({ error: 'is not set. Give it a secret of 32 characters or more' })
    .min(32, 'must be 32 characters or more')
    .regex(/^[!-~]+$/, 'must hold only printable ASCII characters, without spaces'),
  CODE_WEBHOOK_URL: webAddress.optional(),
  CALL_WEBHOOK_URL: webAddress.optional(),
  WEBHOOK_TIMEOUT_MS: wholeNumber(100, 14_000).default(8000),
  CODES_PER_IP_PER_HOUR: wholeNumber(1, 1_000_000_000).default(100),
  ICE_SERVERS: z
    .preprocess(parseJson, z.array(iceServerSchema, { error: 'must be JSON such as [{"urls":"stun:host:3478"}]' }))
    .default([]),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((entry) => proxyAddress.safeParse(entry.trim()).success),
      "must list the proxies' addresses or ranges, such as 127.0.0.1,10.0.0.0/8",
    )
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

function readEnvironment<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) throw new SetupError(error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`).join(' '));
  return data;
}

export function readDatabaseSettings(environment: Environment): DatabaseSettings {
  const given = readEnvironment(databaseSchema, environment);
  return { dataDir: given.DATA_DIR, databaseUrl: given.DATABASE_URL, databasePoolSize: given.DATABASE_POOL_SIZE };
}

export function readSettings(environment: Environment): Settings {
  const given = readEnvironment(serverSchema, environment);
  return {
    ...readDatabaseSettings(environment),
    host: given.HOST,
    port: given.PORT,
    publicUrl: given.PUBLIC_URL?.replace(/\/+$/, ''),
    operatorKey: given.OPERATOR_KEY,
    codeWebhookUrl: given.CODE_WEBHOOK_URL,
    callWebhookUrl: given.CALL_WEBHOOK_URL,
    webhookTimeoutMs: given.WEBHOOK_TIMEOUT_MS,
    codesPerIpPerHour: given.CODES_PER_IP_PER_HOUR,
    iceServers: given.ICE_SERVERS,
    trustProxy: given.TRUST_PROXY,
    logLevel: given.LOG_LEVEL,
  };
}
