// app.config.ts also runs this file, in Node: it must not import React Native or use `@/`.
import { z } from 'zod';

interface Environment {
  supportEmail: string;
  searchUrl: string;
  termsUrl: string;
  privacyUrl: string;
  productIds: { yearly: string; lifetime: string };
}

const httpsUrlSchema = z.url({ protocol: /^https$/ });
/** The characters that both stores accept. */
const productIdSchema = z.string().regex(/^[a-z0-9][a-z0-9._]*$/);

const releaseSchema = z.object({
  EXPO_PUBLIC_SUPPORT_EMAIL: z.email(),
  EXPO_PUBLIC_SEARCH_URL: httpsUrlSchema,
  EXPO_PUBLIC_TERMS_URL: httpsUrlSchema,
  EXPO_PUBLIC_PRIVACY_URL: httpsUrlSchema,
  EXPO_PUBLIC_YEARLY_PRODUCT_ID: productIdSchema,
  EXPO_PUBLIC_LIFETIME_PRODUCT_ID: productIdSchema,
});

/** Throws an error that names each variable that is missing or malformed. */
export function assertReleaseEnvironment(variables: Record<string, string | undefined>): void {
  const { error } = releaseSchema.safeParse(variables);
  if (error) {
    throw new Error(`invalid release configuration (see .env.example)\n${z.prettifyError(error)}`);
  }
}

/**
 * The bundler replaces each `process.env` expression with its value. The defaults reach only a
 * debug build, because `assertReleaseEnvironment` stops a release build that would use one.
 */
export function readEnvironment(): Environment {
  // The Android emulator reaches its host computer at 10.0.2.2.
  const developmentHost = process.env.EXPO_OS === 'android' ? '10.0.2.2' : 'localhost';
  return {
    supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL || 'support@frieze.example',
    searchUrl: process.env.EXPO_PUBLIC_SEARCH_URL || `http://${developmentHost}:8787`,
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL || 'https://frieze.example/terms',
    privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL || 'https://frieze.example/privacy',
    productIds: {
      yearly: process.env.EXPO_PUBLIC_YEARLY_PRODUCT_ID || 'frieze.pro.yearly',
      lifetime: process.env.EXPO_PUBLIC_LIFETIME_PRODUCT_ID || 'frieze.pro.lifetime',
    },
  };
}
