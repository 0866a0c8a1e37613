export const GROUPS = ['RS', 'EQ', 'YM', 'YW'] as const;
export type Group = (typeof GROUPS)[number];

export const GROUP_LABELS: Record<Group, string> = {
  RS: 'Relief Society',
  EQ: 'Elders Quorum',
  YM: 'Young Men',
  YW: 'Young Women',
};
