/** The program fields that name who leads the meeting. */
export const OFFICER_FIELDS = ['presiding', 'conducting', 'organist', 'musicLeader'] as const;
export type OfficerField = (typeof OFFICER_FIELDS)[number];

export const OFFICER_LABELS: Record<OfficerField, string> = {
  presiding: 'Presiding',
  conducting: 'Conducting',
  organist: 'Organist',
  musicLeader: 'Music leader',
};
