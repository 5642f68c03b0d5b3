import {useState} from 'react';

/** Finds `id` in `records`. The record outlives its deletion, so that its editor stays mounted and can report it. */
export function useListedRecord<Stored extends {id: string}>(
  records: Stored[] | undefined,
  id: string | undefined,
) {
  const listedRecord = records?.find(record => record.id === id);
  const [lastRecord, setLastRecord] = useState(listedRecord);
  if (listedRecord && listedRecord !== lastRecord) {
    setLastRecord(listedRecord);
  }
  return {
    record: listedRecord ?? lastRecord,
    isDeleted: id !== undefined && !listedRecord,
  };
}
