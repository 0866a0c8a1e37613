import { expect } from '@playwright/test';
import { LIMITS } from '@prelude/domain/limits';
import { renderPosterDocument } from '@prelude/domain/print/posterHtml';
import { WARD_SETTINGS } from '../../support/wardTeam';
import { test } from '../appTest';

const LONG_TEXT = 'Washington Meadow '.repeat(20);
/** A short name, the longest that is set in large type, and the longest that is allowed. */
const NAME_LENGTHS = [10, 44, LIMITS.nameLength];

for (const paper of ['letter', 'a4'] as const) {
  test(`the poster is one ${paper} page for any length of ward name`, async ({ page }) => {
    for (const nameLength of NAME_LENGTHS) {
      const ward: any = { ...WARD_SETTINGS, name: LONG_TEXT.slice(0, nameLength) };
      const serverUrl = 'https://prelude.cedar-hollow-stake.example';
      await page.setContent(renderPosterDocument({ ward, code: 'CEDAR7', serverUrl, paper }).html);

      const pdf = await page.pdf({ preferCSSPageSize: true });

      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g), `${nameLength} characters`).toHaveLength(1);
    }
  });
}
