import type {Schemas} from '../../src/api/types';
import {createI18n} from '../../src/i18n/createI18n';
import {getDateLocale} from '../../src/i18n/formatter';
import type {Language} from '../../src/domain/languages';
import {describeSchedule} from '../../src/i18n/scheduleText';

type Interval = Schemas['ScheduleInterval'];

const WORKDAYS: Interval['days'] = ['mon', 'tue', 'wed', 'thu', 'fri'];
const WHOLE_DAY = {start: '00:00', end: '24:00'};
const MORNING = {start: '08:00', end: '12:00'};

function describeIntervals(intervals: Interval[], language: Language = 'en') {
  return describeSchedule(createI18n(language).t, getDateLocale(language, []), {
    intervals,
  });
}

describe('describeSchedule', () => {
  it.each<[string, Interval[]]>([
    ['at no time', []],
    [
      'at all times',
      [
        {days: WORKDAYS, ...WHOLE_DAY},
        {days: ['sat', 'sun'], ...WHOLE_DAY},
      ],
    ],
    ['on weekends, all day', [{days: ['sun', 'sat'], ...WHOLE_DAY}]],
    [
      'every day, 08:00 to 12:00',
      [{days: [...WORKDAYS, 'sat', 'sun'], ...MORNING}],
    ],
    [
      'on weekdays, 22:00 to 06:00 the next day',
      [{days: WORKDAYS, start: '22:00', end: '06:00'}],
    ],
    [
      'from Friday to Sunday, 08:00 to 12:00',
      [{days: ['fri', 'sat', 'sun'], ...MORNING}],
    ],
    [
      'every Monday, Wednesday, Friday, 08:00 to 12:00',
      [{days: ['mon', 'wed', 'fri'], ...MORNING}],
    ],
    [
      'on weekdays, all day, and every Saturday, 08:00 to 12:00',
      [
        {days: WORKDAYS, ...WHOLE_DAY},
        {days: ['sat'], ...MORNING},
      ],
    ],
  ])('writes "%s"', (expectedText, intervals) => {
    expect(describeIntervals(intervals)).toBe(expectedText);
  });

  it("uses the language's day names", () => {
    expect(
      describeIntervals([{days: [...WORKDAYS, 'sat'], ...MORNING}], 'fr'),
    ).toBe('du lundi au samedi, de 08:00 à 12:00');
  });
});
