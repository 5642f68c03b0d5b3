import {z} from 'zod';
import type {Adapters} from '../adapters/types.js';

export type ServerInfoContext = {
  adapters: Adapters;
  getApiVersion: () => string;
};

const MODULES = ['video', 'intrusion'] as const;

export const serverInfoSchema = z
  .object({
    version: z.string(),
    modules: z.array(z.enum(MODULES).meta({id: 'Module'})),
  })
  .meta({id: 'ServerInfo'});

export function getServerInfo(
  context: ServerInfoContext,
): z.infer<typeof serverInfoSchema> {
  return {
    version: context.getApiVersion(),
    modules: MODULES.filter(
      moduleName => context.adapters[moduleName] !== undefined,
    ),
  };
}
