export const MISSIONARY_KINDS = ['fullTime', 'service', 'senior', 'military', 'servingHere'] as const;
export type MissionaryKind = (typeof MISSIONARY_KINDS)[number];

export const MISSIONARY_KIND_LABELS: Record<MissionaryKind, string> = {
  fullTime: 'Full-time',
  service: 'Service',
  senior: 'Senior or couple',
  military: 'Military',
  servingHere: 'Serving in our ward',
};
