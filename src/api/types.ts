import type {components, operations} from './schema';

export type Schemas = components['schemas'];

export type QueryOf<Id extends keyof operations> = NonNullable<
  operations[Id]['parameters']['query']
>;

/** The JSON that an operation returns with status 200. */
export type ResultOf<Id extends keyof operations> =
  operations[Id]['responses'] extends {
    200: {content: {'application/json': infer Result}};
  }
    ? Result
    : never;

export type Page<Item> = {items: Item[]; nextCursor: string | null};
export type Permission = Schemas['Permission'];
export type SocketMessage = Schemas['SocketMessage'];
