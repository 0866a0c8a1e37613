import { RefusalError } from '../refusalError';
import type { WardWriter } from '../wards/wardAccess';

/** Runs `write` once per `writeId`; a repeat gets the stored reply. */
export async function runIdempotently<Reply extends object>(
  { repositories, membership, now }: WardWriter,
  writeId: string | undefined,
  write: () => Promise<Reply>,
): Promise<Reply> {
  if (writeId === undefined) return write();
  const { userId, wardId } = membership;

  const receipt = await repositories.receipts.find(userId, writeId);
  if (receipt?.wardId === wardId) return receipt.reply as Reply;
  if (receipt)
    throw new RefusalError(409, 'write_id_reused', 'This writeId was already used in another ward.');

  const reply = await write();
  await repositories.receipts.insert({ userId, writeId, wardId, reply, createdAt: now });
  return reply;
}
