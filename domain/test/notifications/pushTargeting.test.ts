import { describe, expect, test } from 'vitest';
import { GROUPS } from '../../src/access/groups';
import { shouldNotifyDevice } from '../../src/notifications/pushTargeting';

const NO_AUDIENCES = {
  pushEnabled: true,
  meetingReminder: true,
  wholeWard: false,
  RS: false,
  EQ: false,
  YM: false,
  YW: false,
};
const ALL_AUDIENCES = { ...NO_AUDIENCES, wholeWard: true, RS: true, EQ: true, YM: true, YW: true };

describe('shouldNotifyDevice', () => {
  test('a whole-ward announcement reaches a device with only wholeWard on', () => {
    expect(shouldNotifyDevice({ ...NO_AUDIENCES, wholeWard: true }, { wholeWard: true, groups: [] })).toBe(
      true,
    );
  });

  test('with both wholeWard and groups, the groups select no device', () => {
    expect(
      shouldNotifyDevice({ ...ALL_AUDIENCES, wholeWard: false }, { wholeWard: true, groups: ['RS'] }),
    ).toBe(false);
  });

  test.each(GROUPS)('an announcement for %s skips a device with only that group off', (group) => {
    expect(
      shouldNotifyDevice({ ...ALL_AUDIENCES, [group]: false }, { wholeWard: false, groups: [group] }),
    ).toBe(false);
  });

  test.each(GROUPS)('an announcement for several groups reaches a device with only %s on', (group) => {
    expect(
      shouldNotifyDevice({ ...NO_AUDIENCES, [group]: true }, { wholeWard: false, groups: [...GROUPS] }),
    ).toBe(true);
  });

  test.each([true, false])('the master switch blocks an announcement whose wholeWard is %s', (wholeWard) => {
    expect(
      shouldNotifyDevice({ ...ALL_AUDIENCES, pushEnabled: false }, { wholeWard, groups: [...GROUPS] }),
    ).toBe(false);
  });
});
