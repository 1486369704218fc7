import type { AxiosInstance } from 'axios';
import { useMemo } from 'react';

import { createHttpClient } from '@/api/httpClient';
import { useServices } from '@/platform/ServicesContext';

/** Returns a client for the routes that need no session. */
export function usePublicHttp(): AxiosInstance {
  const services = useServices();
  return useMemo(() => createHttpClient(services), [services]);
}
