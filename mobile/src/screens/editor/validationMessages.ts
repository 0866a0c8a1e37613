import { ITEM_TYPE_LABELS } from '@prelude/domain/programs/itemTypes';
import { OFFICER_LABELS } from '@prelude/domain/programs/officers';
import type { WorkingItem } from '@prelude/domain/programs/programSchemas';
import type { z } from 'zod';

const LABEL_BY_FIELD: Record<string, string> = {
  ...OFFICER_LABELS,
  name: 'Name',
  date: 'Date',
  time: 'Time',
  title: 'Title',
  theme: 'Theme',
  streamUrl: 'Stream link',
};

/** The first problem in a program or template, with the field or item that has it. */
export function describeFirstIssue({ issues: [issue] }: z.ZodError, items: readonly WorkingItem[]): string {
  const [field, itemIndex] = issue?.path ?? [];
  const item = items[Number(itemIndex)];
  const location = item
    ? `${ITEM_TYPE_LABELS[item.type]} (item ${Number(itemIndex) + 1})`
    : LABEL_BY_FIELD[String(field)];
  return [location, issue?.message].filter(Boolean).join(': ');
}

/** The message for each top-level field of `values` that `schema` rejects. */
export function getFieldErrors<Values>(
  schema: z.ZodType<Values>,
  values: Values,
): Partial<Record<keyof Values, string>> {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [String(path[0]), message])) as Partial<
    Record<keyof Values, string>
  >;
}
