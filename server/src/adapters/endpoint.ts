import {z} from 'zod';

export type EndpointCredentials = {username: string; password: string};

/** The address of a recorder or broker. Its credentials are passed apart, so that the URL can be logged. */
export function createEndpointUrlSchema(protocol: RegExp) {
  return z.url({protocol, abort: true}).refine(url => {
    const {username, password} = new URL(url);
    return username === '' && password === '';
  }, 'Must not contain a username or password');
}
