import { z } from 'zod';

const flagSchema = z.stringbool({ error: 'must be true or false' });
const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });
const countSchema = z.coerce.number({ error: 'must be a number' }).int().min(1);

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  DATABASE_POOL_SIZE: countSchema.min(3).default(16),
  PUBLIC_URL: httpUrlSchema.regex(/^\w+:\/\/[^/]+\/?$/, 'must have no path').transform((url) => new URL(url).origin),
  JWT_SECRET: z.string().min(32, 'must have at least 32 characters'),
  HOST: z.string().default('127.0.0.1'),
  PORT: countSchema.max(65_535).default(4_000),
  PROCESS_ROLE: z.enum(['all', 'http', 'worker']).default('all'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  RATE_LIMIT_PER_MINUTE: countSchema.default(6_000),
  TRUSTED_PROXIES: z
    .string()
    .transform((text) => text.split(/\s*,\s*/))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be IP addresses or CIDR ranges')))
    .default([]),
  ALLOW_SIGN_UP: flagSchema.default(true),
  ALLOW_PRIVATE_WEBHOOKS: flagSchema.default(false),
  COMPANY_STORAGE_LIMIT_GB: z.coerce.number({ error: 'must be a number' }).positive().optional(),
  TASK_MEMORY_LIMIT_MB: countSchema.min(500).default(4_000),
  METRICS_TOKEN: z.string().min(16, 'must have at least 16 characters').optional(),

  STORAGE_DIRECTORY: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: httpUrlSchema.optional(),
  S3_REGION: z.string().default('eu-central-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),

  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp or smtps URL' }).optional(),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address').optional(),
  GEOCODER_URL: httpUrlSchema.optional(),
  TIMESTAMP_AUTHORITY_URL: httpUrlSchema.optional(),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_BUNDLE_ID: z.string().optional(),
  APNS_SANDBOX: flagSchema.default(false),
  FCM_SERVICE_ACCOUNT_FILE: z.string().optional(),
});

export type Configuration = z.infer<typeof environmentSchema>;

/** The settings of one group work only together. */
const SETTING_GROUPS: (keyof Configuration)[][] = [
  ['S3_BUCKET', 'S3_ENDPOINT', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ['SMTP_URL', 'MAIL_FROM'],
  ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'],
];

function listCombinationProblems(settingNames: string[]): string[] {
  const problems = SETTING_GROUPS.flatMap((group) => {
    const givenName = group.find((name) => settingNames.includes(name));
    return givenName
      ? group.filter((name) => !settingNames.includes(name)).map((name) => `${name}: is required with ${givenName}`)
      : [];
  });
  if (settingNames.includes('STORAGE_DIRECTORY') === settingNames.includes('S3_BUCKET')) {
    problems.push('STORAGE_DIRECTORY: exactly one of this and S3_BUCKET is required');
  }
  return problems;
}

/** Throws one error that names every missing or invalid setting. An empty value counts as missing. */
export function parseConfiguration(environment: Record<string, string | undefined>): Configuration {
  const values = Object.fromEntries(
    Object.entries(environment).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : [])),
  );
  const result = environmentSchema.safeParse(values);
  const problems = [
    ...(result.error?.issues ?? []).map(
      ({ path: [name], message }) => `${String(name)}: ${String(name) in values ? message : 'is required'}`,
    ),
    ...listCombinationProblems(Object.keys(values)),
  ];
  if (!result.success || problems.length > 0) throw new Error(`invalid settings\n  ${problems.join('\n  ')}`);
  return result.data;
}
