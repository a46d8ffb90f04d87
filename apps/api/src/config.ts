import { z } from 'zod';

const PRIVATE_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'] as const;

function describeIssue(expectation: string): { error: (issue: { input: unknown }) => string } {
  return { error: ({ input }) => (input === undefined ? 'is not set' : `must be ${expectation}`) };
}

const credential = z.string(describeIssue('text'));
const httpUrl = z.url({ protocol: /^https?$/, ...describeIssue('an http or https URL') });
const origin = httpUrl
  .transform((value) => new URL(value))
  .refine((url) => url.href === `${url.origin}/`, 'must be an origin, with no path')
  .transform((url) => url.origin);
const positiveNumber = z.coerce.number(describeIssue('a number above 0')).positive();
const positiveInteger = z.coerce.number(describeIssue('a whole number above 0')).int().positive();

function splitList(value: string): string[] {
  return value.split(/[\s,]+/).filter(Boolean);
}

/** `true` trusts private addresses only. Trusting every hop would let a client forge its own address. */
function expandProxySetting(value: string): string[] {
  if (value === 'true') return [...PRIVATE_NETWORKS];
  return value === 'false' ? [] : splitList(value);
}

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(PRIVATE_NETWORKS)],
  describeIssue('true, false, or a list of IP addresses or CIDR ranges'),
);

const configSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(describeIssue('a port number')).int().min(0).max(65_535).default(3001),
  DVSA_CLIENT_ID: credential,
  DVSA_CLIENT_SECRET: credential,
  DVSA_API_KEY: credential,
  DVSA_TOKEN_URL: httpUrl,
  DVSA_SCOPE: z.string().default('https://tapi.dvsa.gov.uk/.default'),
  DVSA_BASE_URL: origin.default('https://history.mot.api.gov.uk'),
  DVSA_RATE_PER_SECOND: positiveNumber.default(15),
  DVSA_DAILY_QUOTA: positiveInteger.default(500_000),
  DVLA_API_KEY: credential.optional(),
  DVLA_BASE_URL: origin.default('https://driver-vehicle-licensing.api.gov.uk'),
  DVLA_RATE_PER_SECOND: positiveNumber.default(10),
  CLIENT_RATE_PER_MINUTE: positiveInteger.default(60),
  CORS_ORIGIN: z
    .string()
    .transform(splitList)
    .pipe(z.array(z.union([z.literal('*'), origin], describeIssue('* or a list of origins'))))
    .default([]),
  TRUST_PROXY: z.string().toLowerCase().transform(expandProxySetting).pipe(z.array(proxyAddress)).default([]),
});

export type Config = z.infer<typeof configSchema>;

export class ConfigError extends Error {}

/** Validates `environment`, where an empty value means unset. The error names settings, never their values. */
export function loadConfig(environment: Record<string, string | undefined>): Config {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = configSchema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `  ${String(issue.path[0])} ${issue.message}`);
  throw new ConfigError(['Invalid settings (see .env.example):', ...new Set(problems)].join('\n'));
}
