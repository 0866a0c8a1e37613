import { buildBulletin, type BulletinSource } from '@prelude/domain/print/bulletin';
import { renderBulletinDocument } from '@prelude/domain/print/bulletinHtml';
import { PAGE_MARGIN_POINTS, type PrintOptions } from '@prelude/domain/print/printOptions';
import { expect, test, type Page } from '@playwright/test';
import { LONG_TEXT, SAMPLE_SECTIONS, USUAL_SOURCE } from './sampleBulletin';

type PageOptions = Pick<PrintOptions, 'paper' | 'layout'>;

const LAYOUTS = ['standard', 'largePrint', 'twoToASheet'] as const;
const PIXELS_PER_POINT = 96 / 72;

function renderDocument(options: PageOptions, changes: Partial<BulletinSource>) {
  return renderBulletinDocument(buildBulletin({ ...USUAL_SOURCE, ...changes }), options);
}

async function countPdfPages(page: Page, options: PageOptions, changes: Partial<BulletinSource> = {}) {
  await page.setContent(renderDocument(options, changes).html);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

for (const paper of ['letter', 'a4'] as const) {
  test.describe(`on ${paper} paper`, () => {
    test('a usual program fits one page in every layout', async ({ page }) => {
      for (const layout of LAYOUTS) expect(await countPdfPages(page, { paper, layout }), layout).toBe(1);
    });

    test('a draft conductor’s copy fits one page', async ({ page }) => {
      expect(
        await countPdfPages(page, { paper, layout: 'standard' }, { isDraft: true, isConductorCopy: true }),
      ).toBe(1);
    });

    test('announcements and missionaries share the standard page, and go on the back of the others', async ({
      page,
    }) => {
      for (const layout of LAYOUTS) {
        expect(await countPdfPages(page, { paper, layout }, SAMPLE_SECTIONS), layout).toBe(
          layout === 'standard' ? 1 : 2,
        );
      }
    });

    test('very long text stays within the margins in every layout', async ({ page }) => {
      await page.emulateMedia({ media: 'print' });
      for (const layout of LAYOUTS) {
        const { html, width, height } = renderDocument({ paper, layout }, LONG_TEXT);
        await page.setViewportSize({
          width: Math.floor((width - 2 * PAGE_MARGIN_POINTS) * PIXELS_PER_POINT),
          height,
        });
        await page.setContent(html);

        const overflowingCount = await page
          .locator('body, body *')
          .evaluateAll(
            (elements) => elements.filter((element) => element.scrollWidth > element.clientWidth + 1).length,
          );

        expect(overflowingCount, layout).toBe(0);
      }
    });
  });
}
