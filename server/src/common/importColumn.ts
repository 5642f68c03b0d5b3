import {z} from 'zod';

/** What a column of an imported file holds. */
export const importColumnSchema = z
  .enum([
    'number',
    'facilityCode',
    'firstName',
    'lastName',
    'firstLastName',
    'lastFirstName',
    'state',
    'validFrom',
    'expiresOn',
    'accessLevels',
    'pin',
    'department',
    'email',
    'notes',
  ])
  .meta({id: 'ImportColumn'});
