import {hasLevelChanges, mergeLevelValues} from '../../src/domain/levelForm';
import {buildEntry} from '../support/levelBuilders';

function buildValues(
  scheduleIdsByDoorId: Record<string, string>,
  name = 'Engineering',
) {
  return {
    name,
    isResponder: false,
    entries: Object.entries(scheduleIdsByDoorId).map(([targetId, scheduleId]) =>
      buildEntry(targetId, scheduleId),
    ),
  };
}

describe('hasLevelChanges', () => {
  it('ignores the order of entries and spaces around the name', () => {
    expect(
      hasLevelChanges(
        buildValues({d1: 'day', d2: 'day'}),
        buildValues({d2: 'day', d1: 'day'}, ' Engineering '),
      ),
    ).toBe(false);
  });
});

describe('mergeLevelValues', () => {
  const base = buildValues({d1: 'day', d2: 'day'});

  it("keeps both operators' changes", () => {
    const edited = buildValues({d2: 'day', d3: 'day'});
    const latest = buildValues({d1: 'day', d2: 'night', d4: 'day'}, 'Research');

    expect(mergeLevelValues(base, edited, latest)).toEqual(
      buildValues({d2: 'night', d4: 'day', d3: 'day'}, 'Research'),
    );
  });

  it("keeps the other operator's change of isResponder", () => {
    const edited = buildValues({d1: 'day'});

    expect(
      mergeLevelValues(base, edited, {...base, isResponder: true}),
    ).toEqual({...edited, isResponder: true});
  });

  it('does not restore an entry that the other operator removed', () => {
    const edited = buildValues({d1: 'day', d2: 'day'}, 'Research');

    expect(mergeLevelValues(base, edited, buildValues({d1: 'day'}))).toEqual(
      buildValues({d1: 'day'}, 'Research'),
    );
  });

  it('prefers the edit where both changed one entry', () => {
    const edited = buildValues({d1: 'night', d2: 'day'});

    expect(
      mergeLevelValues(base, edited, buildValues({d1: 'always', d2: 'day'})),
    ).toEqual(edited);
  });
});
