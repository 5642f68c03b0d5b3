import {z} from 'zod';
import {hasSiteAccess, type SiteScope} from '../authorization/siteAccess.js';
import type {Installation} from './definition.js';

export const siteSchema = z
  .object({id: z.string(), name: z.string()})
  .meta({id: 'Site'});

export function listSites(scope: SiteScope, {sites}: Installation) {
  return sites
    .filter(({id}) => hasSiteAccess(scope, id))
    .map(({id, name}) => ({id, name}));
}
