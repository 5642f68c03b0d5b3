import {z} from 'zod';
import {
  ADDRESS_PATTERN,
  MAX_ADDRESS_LENGTH,
} from '../sharedRules/emailAddress.js';

export const recipientSchema = z
  .string()
  .max(MAX_ADDRESS_LENGTH)
  .regex(ADDRESS_PATTERN, 'Expected an e-mail address');
