import { Fragment, useState, type ReactNode } from 'react';
import { MissingRecordScreen } from './MissingRecordScreen';

interface RecordGateProps<Entry> {
  title: string;
  records: readonly Entry[];
  /** Undefined for a form that creates a record. */
  recordId: string | undefined;
  children: (record: Entry | undefined) => ReactNode;
}

/** Finds an editor's record. Once found it is retained, so a deletion elsewhere does not take away what is being typed. */
export function RecordGate<Entry extends { id: string }>({
  title,
  records,
  recordId,
  children,
}: RecordGateProps<Entry>) {
  const liveRecord = records.find(({ id }) => id === recordId);
  const [retainedRecord, setRetainedRecord] = useState(liveRecord);
  if (liveRecord && liveRecord.id !== retainedRecord?.id) setRetainedRecord(liveRecord);

  const record = liveRecord ?? (retainedRecord?.id === recordId ? retainedRecord : undefined);
  if (recordId !== undefined && !record) return <MissingRecordScreen title={title} />;
  return <Fragment key={recordId}>{children(record)}</Fragment>;
}
