import { ErrorBanner } from '../../components/states/Banner';
import { useQueuedWrites } from '../../hooks/useSession';

/** Shows `localError` if there is one, and otherwise why the server refused this record's write. */
export function RefusalBanner({ recordId, localError }: { recordId: string; localError: string | null }) {
  const refusal = useQueuedWrites().find((write) => write.recordId === recordId && write.refusal)?.refusal;
  return <ErrorBanner message={localError ?? refusal?.message} />;
}
