import type { ApiRequest } from '../../ports/apiClient';
import type { QueuedWrite, RecordKind } from '../../stores/queuedWrite';

const RESOURCE_BY_KIND: Record<RecordKind, string> = {
  program: 'programs',
  announcement: 'announcements',
  missionary: 'missionaries',
  person: 'people',
  template: 'templates',
};

export function buildWriteRequest(write: QueuedWrite, now: number): ApiRequest {
  const { wardId, writeId, baseRevision } = write;
  const collectionPath = `/wards/${wardId}/${RESOURCE_BY_KIND[write.kind]}`;
  const recordPath = `/${RESOURCE_BY_KIND[write.kind]}/${write.recordId}`;
  const content = 'content' in write ? write.content : {};
  const body = { ...content, writeId, baseRevision, savedAgoMs: Math.max(0, now - write.savedAt) };

  switch (write.action) {
    case 'save':
      if (write.kind === 'announcement' && baseRevision === 0) {
        return { method: 'POST', path: collectionPath, body: { ...body, id: write.recordId } };
      }
      return { method: 'PUT', path: recordPath, body: { ...body, wardId } };
    case 'import':
      return { method: 'POST', path: collectionPath, body };
    case 'delete':
      return { method: 'DELETE', path: recordPath, body };
    case 'publish':
      return { method: 'POST', path: `${recordPath}/publish`, body: { ...body, revision: baseRevision } };
    default:
      return { method: 'POST', path: `${recordPath}/${write.action}`, body };
  }
}
