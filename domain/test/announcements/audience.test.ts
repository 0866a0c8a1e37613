import { expect, test } from 'vitest';
import { listAudienceLabels } from '../../src/announcements/audience';

test('listAudienceLabels names the whole ward before the groups', () => {
  expect(listAudienceLabels({ wholeWard: true, groups: ['RS', 'YW'] })).toEqual([
    'Whole ward',
    'Relief Society',
    'Young Women',
  ]);
});
