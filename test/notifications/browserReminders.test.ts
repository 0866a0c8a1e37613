import { afterEach, beforeEach, expect, test, vi } from 'vitest';

const MINUTE_MS = 60_000;
const REMINDER = {
  firesAt: 5 * MINUTE_MS,
  title: 'Cedar Hollow Ward',
  body: 'Meeting time',
  target: { wardId: 'ward-1' },
};

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  vi.stubGlobal('window', {});
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

async function scheduleReminder() {
  // The module reads `window` as it loads.
  const { createBrowserReminders } = await import('../../mobile/adapters/browser/browserNotifications');
  const scheduler = createBrowserReminders();
  const handler = vi.fn();
  scheduler.onReceive(handler);
  await scheduler.replaceSchedule([REMINDER]);
  return { scheduler, handler };
}

test('a reminder fires once', async () => {
  const { handler } = await scheduleReminder();

  vi.advanceTimersByTime(10 * MINUTE_MS);

  expect(handler).toHaveBeenCalledExactlyOnceWith({ ...REMINDER, wasTapped: false });
});

test('a cancelled reminder does not fire', async () => {
  const { scheduler, handler } = await scheduleReminder();

  await scheduler.replaceSchedule([]);
  vi.advanceTimersByTime(10 * MINUTE_MS);

  expect(handler).not.toHaveBeenCalled();
});

test('a due reminder fires even if the schedule is replaced before the next poll', async () => {
  const { scheduler, handler } = await scheduleReminder();
  vi.setSystemTime(REMINDER.firesAt);

  await scheduler.replaceSchedule([]);

  expect(handler).toHaveBeenCalledOnce();
});

test('a reminder is dropped if the computer slept through the meeting', async () => {
  const { handler } = await scheduleReminder();
  vi.setSystemTime(REMINDER.firesAt + 60 * MINUTE_MS);

  vi.advanceTimersByTime(MINUTE_MS);

  expect(handler).not.toHaveBeenCalled();
});
