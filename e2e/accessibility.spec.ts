import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { listScreenStates, showScreenState } from './support/screenStates';

const CONTRAST_AND_LABEL_RULES = [
  'color-contrast',
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
];

const populatedStates = listScreenStates().filter(state => state.title.endsWith('--populated'));

for (const state of populatedStates) {
  for (const colorScheme of ['light', 'dark']) {
    test(`${state.name} has no contrast or label violation in the ${colorScheme} theme`, async ({
      page,
    }) => {
      await page.emulateMedia({ colorScheme });
      await showScreenState(page, state);

      const { violations } = await new AxeBuilder({ page })
        .withRules(CONTRAST_AND_LABEL_RULES)
        .analyze();

      expect(
        violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`)),
      ).toEqual([]);
    });
  }
}
