import { randomUUID } from 'node:crypto';
import type { Missionary, MissionaryContent } from '@prelude/domain/missionaries/missionarySchemas';
import { addDays } from '@prelude/domain/time/calendarDate';
import { getWardDate } from '@prelude/domain/time/wardTime';
import { requireSuccess, WARD_SETTINGS, type WardTeam } from '../../support/wardTeam';

export const JAPANESE_ADDRESS = [
  '〒657-0067',
  '兵庫県神戸市灘区篠原本町四丁目六番二十八号グランドメゾン六甲三〇五号室',
  '日本神戸伝道部',
  'キム・ミア姉妹 様',
  'JAPAN',
].join('\n');

export const CONTACT_DETAILS = {
  email: 'mia.kim@example.org',
  mailingAddress: JAPANESE_ADDRESS,
  writeNote: 'Reads email on Mondays.',
};

export function getDateFromToday(dayCount: number): string {
  return addDays(getWardDate(Date.now(), WARD_SETTINGS.timeZone), dayCount);
}

/** Saves Sister Mia Kim, ten months into her mission, with `fields` overriding. */
export function addMissionary(
  { editor, ward }: WardTeam,
  fields: Partial<MissionaryContent> = {},
): Promise<Missionary> {
  return requireSuccess(
    editor.put(`/missionaries/${randomUUID()}`, {
      wardId: ward.id,
      name: 'Sister Mia Kim',
      mission: 'Japan Kobe Mission',
      startDate: getDateFromToday(-304),
      endDate: getDateFromToday(240),
      ...fields,
    }),
  );
}
