import { FEATURES, oneOf, type Feature } from '@florin/contract';
import { Type, type Static, type TProperties } from '@sinclair/typebox';
import { envSchema } from 'env-schema';
import { loadGeneratedSecrets } from '#lib/secrets/generated-secrets';

export type Env = Record<string, string | undefined>;

/** Reads and checks settings. An empty one counts as not set. */
export function readSettings<T extends TProperties>(properties: T, env: Env) {
  const schema = Type.Object(properties);
  const data = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  try {
    return envSchema<Static<typeof schema>>({ schema, data, env: false });
  } catch (error) {
    const problem = (error as Error).message
      .replace(/env\/|env /g, '')
      .replaceAll('must have required property', 'set');
    throw new Error(`Check the settings: ${problem}.`, { cause: error });
  }
}

const Text = (fallback?: string) => Type.String({ default: fallback });
const WebAddress = Type.String({ pattern: '^https?://[^/\\s]+' });
const LongSecret = Type.String({ minLength: 32 });

const SETTINGS = {
  MODE: { ...oneOf(['sandbox', 'live']), default: 'sandbox' },
  HOST: Text('127.0.0.1'),
  PORT: Type.Integer({ minimum: 0, maximum: 65535, default: 4000 }),
  PUBLIC_URL: Type.Optional(WebAddress),
  DATA_DIR: Text('.florin'),
  DATABASE_URL: Type.Optional(Text()),
  DATABASE_POOL_SIZE: Type.Integer({ minimum: 1, default: 10 }),
  DATABASE_TIMEOUT_SECONDS: Type.Integer({ minimum: 1, maximum: 3600, default: 10 }),
  RATE_LIMIT_PER_MINUTE: Type.Integer({ minimum: 1, default: 600 }),
  MAX_CALLS_AT_ONCE: Type.Integer({ minimum: 1, default: 2000 }),
  TRUSTED_PROXIES: Type.Optional(Text()),
  LOG_LEVEL: Type.Optional(oneOf(['silent', 'error', 'warn', 'info', 'debug'])),
  METRICS_KEY: Type.Optional(Type.String({ minLength: 16 })),
  MODULUS_DIR: Type.Optional(Text()),
  REGULATORY_NOTE: Type.Optional(Text()),
  TERMS_URL: Type.Optional(WebAddress),
  PRIVACY_URL: Type.Optional(WebAddress),
};

const SANDBOX_SETTINGS = {
  SECRET_KEY: Type.Optional(LongSecret),
  SANDBOX_KEY: Type.Optional(Text()),
  DEMO_DATA: Type.Boolean({ default: true }),
  OPERATOR_NAME: Text('Florin Sandbox Ltd (fictional)'),
  OPERATOR_ADDRESS: Text('1 Example Street, London, ZZ1 1ZZ'),
};

const LIVE_SETTINGS = {
  DATABASE_URL: Text(),
  PUBLIC_URL: WebAddress,
  SECRET_KEY: LongSecret,
  OPERATOR_NAME: Text(),
  OPERATOR_ADDRESS: Text(),
};

export function readConfig(env: Env) {
  const settings = readSettings(SETTINGS, env);
  const { OPERATOR_NAME, OPERATOR_ADDRESS, ...ofMode } =
    settings.MODE === 'live' ? readLiveConfig(env) : readSandboxConfig(env, settings.DATA_DIR);
  return {
    ...ofMode,
    /** For the settings that a partner reads for itself. */
    env,
    mode: settings.MODE,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl:
      settings.PUBLIC_URL?.replace(/\/+$/, '') ?? formatAddress(settings.HOST, settings.PORT),
    database: {
      url: settings.DATABASE_URL,
      dataDir: settings.DATA_DIR,
      poolSize: settings.DATABASE_POOL_SIZE,
      timeoutSeconds: settings.DATABASE_TIMEOUT_SECONDS,
    },
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    maxCallsAtOnce: settings.MAX_CALLS_AT_ONCE,
    trustedProxies: settings.TRUSTED_PROXIES,
    logLevel: settings.LOG_LEVEL ?? (settings.MODE === 'live' ? 'info' : 'warn'),
    metricsKey: settings.METRICS_KEY,
    modulusDir: settings.MODULUS_DIR,
    operator: {
      name: OPERATOR_NAME,
      address: OPERATOR_ADDRESS,
      regulatoryNote: settings.REGULATORY_NOTE ?? null,
      termsUrl: settings.TERMS_URL ?? null,
      privacyUrl: settings.PRIVACY_URL ?? null,
    },
  };
}

export type Config = ReturnType<typeof readConfig>;

export const formatAddress = (host: string, port: number) =>
  `http://${host.includes(':') ? `[${host}]` : host}:${port}`;

function readSandboxConfig(env: Env, dataDir: string) {
  const { SECRET_KEY, SANDBOX_KEY, DEMO_DATA, ...operator } = readSettings(SANDBOX_SETTINGS, env);
  const generated = loadGeneratedSecrets(dataDir);
  return {
    ...operator,
    features: [...FEATURES],
    secretKey: SECRET_KEY ?? generated.secretKey,
    sandbox: {
      key: SANDBOX_KEY ?? generated.sandboxKey,
      demoData: DEMO_DATA,
      reviewerPassword: generated.reviewerPassword,
    },
  };
}

function readLiveConfig(env: Env) {
  const { SECRET_KEY, OPERATOR_NAME, OPERATOR_ADDRESS } = readSettings(LIVE_SETTINGS, env);
  // No custody, card, lending or direct debit partner ships, so only fiat exchange is left.
  const features: Feature[] = ['exchange'];
  return { OPERATOR_NAME, OPERATOR_ADDRESS, features, secretKey: SECRET_KEY, sandbox: undefined };
}
