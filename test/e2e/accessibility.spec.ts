import {areas} from '../../src/i18n/locales/en/areas';
import {listAccessibilityViolations} from './support/accessibility';
import {expect, test} from './support/fixtures';

const AREA_NAMES = Object.keys(areas) as (keyof typeof areas)[];

test.use({seed: 'full'});

test(
  'has no serious accessibility violation on the first screen of any area',
  {tag: '@layout'},
  async ({app, page, simulator}) => {
    test.slow();
    // An event that is fading in has too little contrast for axe.
    await simulator.patch('/settings', {
      data: {isEventGeneratorEnabled: false},
    });
    await app.signIn();

    const violations: string[] = [];
    for (const areaName of AREA_NAMES) {
      await app.openArea(areaName);
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      for (const violation of await listAccessibilityViolations(page)) {
        violations.push(`${areaName}: ${violation}`);
      }
    }

    expect(violations).toEqual([]);
  },
);
