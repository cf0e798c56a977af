import { z } from 'zod';

const positiveInteger = z.coerce.number().int().positive();

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PORT: positiveInteger.max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().nonnegative().default(0),
  AI_TIMEOUT_MS: positiveInteger.default(45_000),
  LOGIN_ATTEMPTS_PER_ADDRESS: positiveInteger.default(50),
  LOGIN_ATTEMPTS_PER_EMAIL: positiveInteger.default(10),
  SIGNUPS_PER_ADDRESS: positiveInteger.default(10),
  AI_REQUESTS_PER_USER: positiveInteger.default(100),
});

const modelConfigSchema = z.discriminatedUnion('AI_PROVIDER', [
  z.object({
    AI_PROVIDER: z.enum(['anthropic', 'openai']),
    AI_MODEL: z.string(),
    AI_API_KEY: z.string(),
    AI_BASE_URL: z.url().optional(),
  }),
  z.object({
    AI_PROVIDER: z.literal('openai-compatible'),
    AI_MODEL: z.string(),
    AI_API_KEY: z.string().optional(),
    AI_BASE_URL: z.url(),
  }),
]);

export type Config = z.infer<typeof configSchema>;
export type ModelConfig = z.infer<typeof modelConfigSchema>;
export type Environment = Record<string, string | undefined>;

/** A condition that the operator must fix. Its message is safe to print. */
export class StartupError extends Error {}

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  // `NAME=` in an env file means that the variable is unset.
  const variables = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new StartupError(`Invalid environment variables. ${problems.join('; ')}`);
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseModelConfig(environment: Environment): ModelConfig {
  return parseEnvironment(modelConfigSchema, environment);
}
