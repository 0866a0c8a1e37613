import { expect } from 'vitest';

interface Reply {
  status: number;
  body: any;
}

export function expectRefusal(
  { status, body }: Reply,
  expectedStatus: number,
  code: string,
  messagePart = '',
) {
  expect({ status, body }).toEqual({
    status: expectedStatus,
    body: { code, message: expect.stringContaining(messagePart) },
  });
}

/** For concurrent requests, whose order of arrival is not known. */
export function listSortedStatuses(replies: Reply[]): number[] {
  return replies.map(({ status }) => status).sort();
}

/** The `field` of each record in a list reply. */
export function pluckField({ body }: Reply, field: string): any[] {
  return body.map((record: any) => record[field]);
}
