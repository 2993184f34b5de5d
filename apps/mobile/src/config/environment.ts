import { z } from 'zod';

const environmentSchema = z.object({
  apiUrl: z.url({ error: 'EXPO_PUBLIC_API_URL must be the URL of the Sandglass server.' }),
  operatorName: z.string({ error: 'EXPO_PUBLIC_OPERATOR_NAME must name the operator.' }).min(1),
  contactEmail: z.email({ error: 'EXPO_PUBLIC_CONTACT_EMAIL must be an e-mail address.' }),
  sentryDsn: z.url({ error: 'EXPO_PUBLIC_SENTRY_DSN must be a Sentry DSN.' }).optional(),
});

// Expo inlines each variable at build time, so each must be read by its full name.
export const environment = environmentSchema.parse({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  operatorName: process.env.EXPO_PUBLIC_OPERATOR_NAME,
  contactEmail: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN || undefined,
});
