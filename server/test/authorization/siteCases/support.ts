import type supertest from 'supertest';
import {demoInstallation} from '../../../dev/demoInstallation.js';
import {listEventSources} from '../../../src/events/sources.js';
import type {TestServer} from '../../support/testServer.js';

/** The limited operator has only OWN_SITE_ID. */
export const OWN_SITE_ID = 'warehouse';
export const OTHER_SITE_ID = 'office';
export const OWN_DOOR_ID = 'd18';
export const OTHER_DOOR_ID = 'd12';

/** `admin` has all sites. */
export type CaseContext = {server: TestServer; admin: supertest.Agent};

export type SendRequest = (api: supertest.Agent) => supertest.Test;

/** Creates data at OTHER_SITE_ID, and returns the request that would show or change it. */
type PrepareRequest = (
  context: CaseContext,
) => SendRequest | Promise<SendRequest>;

export type RouteCase =
  /** The limited operator gets 403 or 404, and the same request then succeeds for `admin`. */
  | {refuses: PrepareRequest}
  /** Both succeed, and only the response to `admin` has an id of the other site, or `marker`. */
  | {filters: PrepareRequest; marker?: string}
  /** Why the route neither shows nor changes anything of one site. */
  | {exemption: string};

export const SHARED_CARDS = {exemption: 'All sites share the cardholders'};
export const OWN_SESSION = {exemption: "Concerns only the operator's session"};

export function filtersList(path: string): RouteCase {
  return {filters: () => api => api.get(path)};
}

const OTHER_SITE_MARKERS = [
  ...listEventSources(demoInstallation).filter(({siteIds}) =>
    siteIds?.includes(OTHER_SITE_ID),
  ),
  ...[...demoInstallation.cameras, ...demoInstallation.elevatorCabs].filter(
    ({siteId}) => siteId === OTHER_SITE_ID,
  ),
].flatMap(({id, name}) => [`"${id}"`, `"${name}"`]);

/** Returns the ids and names of the other site's equipment that `value` contains. */
export function findOtherSiteMarkers(value: unknown, marker?: string) {
  const json = JSON.stringify(value);
  return [...OTHER_SITE_MARKERS, ...(marker ? [marker] : [])].filter(text =>
    json.includes(text),
  );
}
