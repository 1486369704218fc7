import { z } from 'zod';

import type { Client } from './entities';
import { optionalName, requiredName } from './fieldSchemas';

export const clientSchema = z.object({
  name: requiredName,
  contactName: optionalName,
  phone: optionalName,
  address: optionalName,
});

export function getClientValues(client: Client | undefined): z.input<typeof clientSchema> {
  return {
    name: client?.name ?? '',
    contactName: client?.contactName ?? '',
    phone: client?.phone ?? '',
    address: client?.address ?? '',
  };
}
