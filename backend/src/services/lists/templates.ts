import { LIMITS } from '@prelude/domain/limits';
import { clearPersonalFields } from '@prelude/domain/programs/copyProgram';
import { renumberItems } from '@prelude/domain/programs/programContent';
import type { RequestItems, Template, TemplateContent } from '@prelude/domain/programs/programSchemas';
import type { SaveRequest, WriteReply } from '@prelude/domain/writes/writeSchemas';
import type { StoredTemplate } from '../../ports/recordRepositories';
import type { Caller } from '../context';
import { normalizeItems } from '../programs/programItems';
import type { RecordKind } from '../records/recordKind';
import { toRepliesSortedByName } from '../records/recordReplies';
import { savePlainRecord, splitSaveRequest } from '../records/recordStorage';
import type { WardReader } from '../wards/wardAccess';

export const TEMPLATE_KIND: RecordKind<StoredTemplate> = {
  noun: 'template',
  minimumRole: 'editor',
  capacity: { limit: LIMITS.templatesPerWard, message: 'A ward can keep up to 100 templates.' },
  getRepository: ({ templates }) => templates,
  isVisibleToMembers: () => false,
};

export async function listTemplates({ repositories, wardId }: WardReader): Promise<Template[]> {
  return toRepliesSortedByName(await repositories.templates.listByWard(wardId));
}

export function saveTemplate(
  caller: Caller,
  id: string,
  request: SaveRequest<Omit<TemplateContent, 'items'> & { items: RequestItems }>,
): Promise<WriteReply<Template>> {
  const items = renumberItems(normalizeItems(request.items).map(clearPersonalFields));
  return savePlainRecord<TemplateContent>(caller, TEMPLATE_KIND, splitSaveRequest(id, { ...request, items }));
}
