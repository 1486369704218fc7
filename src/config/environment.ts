import { z } from 'zod';

export interface Environment {
  apiUrl: string;
  isCrashlyticsLinked: boolean;
}

/** Validates the `extra` object that app.config.ts writes into the build. */
export function parseEnvironment(extra: unknown, options: { isRelease: boolean }): Environment {
  const protocol = options.isRelease ? /^https$/ : /^https?$/;
  const error = `SEKIMAP_API_URL must be an ${options.isRelease ? 'HTTPS' : 'HTTP or HTTPS'} URL`;
  return z
    .object({
      apiUrl: z.url({ protocol, error }).transform((url) => url.replace(/\/+$/, '')),
      isCrashlyticsLinked: z.boolean(),
    })
    .parse(extra);
}
