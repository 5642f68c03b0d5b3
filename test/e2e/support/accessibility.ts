import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

/** Returns one line for each element with a serious or critical axe-core violation. */
export async function listAccessibilityViolations(
  page: Page,
): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    .options({iframes: false, resultTypes: ['violations']})
    // Asks for a tab stop in a browser's scrolling element. A phone's ScrollView is native, and needs none.
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(
        node =>
          `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    );
}
