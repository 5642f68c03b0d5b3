import type {
  RollCall,
  RollCallChange,
  RollCallPerson,
} from '../../src/api/rollCalls';
import {omitRemovedPeople} from '../../src/domain/rollCall';
import {buildPage} from './builders';
import type {FakeRequest, FakeServer} from './fakeServer';

export const ROLL_CALL_PATH = '/roll-calls/drill';

/** Serves one roll call of `names` from memory. A person's id is their index. */
export function createFakeRollCall(server: FakeServer, names: string[]) {
  const people = names.map((name, index): RollCallPerson => ({
    id: String(index),
    revision: index + 1,
    name,
    status: 'missing',
    lastDoorName: 'Server room',
    lastEntryAt: '2027-01-11T08:00:00.000Z',
  }));
  let rollCall: RollCall = {
    id: 'drill',
    siteId: 'office',
    siteName: 'Head office',
    since: '2027-01-10T21:00:00.000Z',
    startedAt: '2027-01-11T09:00:00.000Z',
    startedBy: 'Dana Whitfield',
    endedAt: null,
    endedBy: null,
    personCount: people.length,
    safeCount: 0,
    offlineDoorNames: [],
    revision: people.length,
  };

  function changeRollCall(
    fields: Partial<RollCall>,
    changedPeople: RollCallPerson[] = [],
  ): RollCallChange {
    const afterRevision = rollCall.revision;
    rollCall = {
      ...rollCall,
      ...fields,
      personCount: omitRemovedPeople(people).length,
      safeCount: people.filter(({status}) => status === 'safe').length,
      revision: afterRevision + 1,
    };
    return {rollCall, afterRevision, people: changedPeople};
  }

  function changePerson(index: number, fields: Partial<RollCallPerson>) {
    const person: RollCallPerson = {
      id: String(index),
      status: 'missing',
      ...people[index],
      ...fields,
      revision: rollCall.revision + 1,
    };
    people[index] = person;
    return changeRollCall({}, [person]);
  }

  server.respond(`GET ${ROLL_CALL_PATH}/people`, ({params}: FakeRequest) => {
    const changes = people
      .filter(({revision}) => revision > Number(params.afterRevision))
      .sort((first, second) => first.revision - second.revision);
    const items = changes.slice(0, Number(params.limit));
    const nextCursor =
      items.length < changes.length ? String(items.at(-1)?.revision) : null;
    return {rollCall, items, nextCursor};
  });
  server.respond(`POST ${ROLL_CALL_PATH}/people`, ({body}: FakeRequest) =>
    changePerson(people.length, {name: (body as {name: string}).name}),
  );
  server.respond(`POST ${ROLL_CALL_PATH}/end`, () =>
    changeRollCall({endedAt: new Date().toISOString(), endedBy: 'Sam'}),
  );
  for (const {id} of people) {
    server.respond(
      `PUT ${ROLL_CALL_PATH}/people/${id}/status`,
      ({body}: FakeRequest) =>
        changePerson(Number(id), {
          status: (body as {isSafe: boolean}).isSafe ? 'safe' : 'missing',
        }),
    );
  }

  function startRollCall() {
    server.respond('GET /roll-calls', () =>
      buildPage(rollCall.endedAt ? [] : [rollCall]),
    );
    return rollCall;
  }
  server.respond('POST /roll-calls', startRollCall);

  return {startRollCall, changeRollCall, changePerson};
}
