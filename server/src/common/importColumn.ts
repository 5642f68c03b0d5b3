import {z} from 'zod';

export const importColumnSchema = z
  .enum([
    'number',
    'firstName',
    'lastName',
    'state',
    'validFrom',
    'expiresOn',
    'accessLevels',
  ])
  .meta({id: 'ImportColumn'});
