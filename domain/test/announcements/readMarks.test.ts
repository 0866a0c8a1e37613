import { describe, expect, test } from 'vitest';
import { computeSeenUntil } from '../../src/announcements/readMarks';

const first = { id: 'first', publishedAt: '2027-01-01T00:00:00.000Z' };
const second = { id: 'second', publishedAt: '2027-01-02T00:00:00.000Z' };
const third = { id: 'third', publishedAt: '2027-01-03T00:00:00.000Z' };
const unread = [second, third, first];

describe('computeSeenUntil', () => {
  test('is the latest publication when all were shown', () => {
    expect(computeSeenUntil(unread, unread)).toBe(third.publishedAt);
  });

  test('stops before an announcement that was not shown', () => {
    expect(computeSeenUntil(unread, [first, third])).toBe(first.publishedAt);
  });

  test('is undefined when the oldest was not shown', () => {
    expect(computeSeenUntil(unread, [third])).toBeUndefined();
  });
});
