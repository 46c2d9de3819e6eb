import { z } from 'zod';

const environmentSchema = z.object({
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8787),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  // Enough for 40 searches a minute with every thumbnail of each.
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(3000),
  TRUSTED_PROXIES: z.string().min(1).optional(),
});

export interface Configuration {
  host: string;
  port: number;
  /** The base of image URLs, without a trailing slash. The default is the listening address. */
  publicUrl?: string;
  rateLimitPerMinute: number;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` is believed. */
  trustedProxies?: string;
}

export function parseConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    throw new Error(`The environment is invalid:\n${z.prettifyError(error)}`);
  }
  return {
    host: data.HOST,
    port: data.PORT,
    publicUrl: data.PUBLIC_URL?.replace(/\/+$/, ''),
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    trustedProxies: data.TRUSTED_PROXIES,
  };
}
