export interface ServerConfig {
  databaseUrl: string;
  host: string;
  port: number;
  rateLimitPerMinute: number;
  /** The comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is believed. */
  trustedProxies?: string;
}

type Environment = Record<string, string | undefined>;

const MAX_PORT = 65_535;
const MAX_RATE_LIMIT = 1_000_000;

function parseInteger(name: string, text: string, min: number, max: number): number {
  const value = Number(text);
  if (Number.isInteger(value) && value >= min && value <= max) return value;
  throw new Error(`${name} must be an integer from ${min} to ${max} (was "${text}")`);
}

export function readDatabaseUrl({ DATABASE_URL = '' }: Environment): string {
  if (/^postgres(?:ql)?:\/\//.test(DATABASE_URL)) return DATABASE_URL;
  throw new Error('Set DATABASE_URL to a PostgreSQL address: postgres://USER@HOST:5432/DATABASE');
}

export function readServerConfig(environment: Environment): ServerConfig {
  const { HOST, PORT, RATE_LIMIT_PER_MINUTE, TRUSTED_PROXIES } = environment;
  return {
    databaseUrl: readDatabaseUrl(environment),
    host: HOST || '127.0.0.1',
    port: parseInteger('PORT', PORT || '8787', 0, MAX_PORT),
    rateLimitPerMinute: parseInteger(
      'RATE_LIMIT_PER_MINUTE',
      RATE_LIMIT_PER_MINUTE || '60',
      1,
      MAX_RATE_LIMIT,
    ),
    trustedProxies: TRUSTED_PROXIES,
  };
}
