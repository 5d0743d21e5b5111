import { atom } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useMemo, type ReactElement } from 'react';
import { Notice } from '../../components/ui/Notice';
import { recordRevisionAtom } from '../../hooks/atoms/createRecordAtom';
import { servicesAtom } from '../../hooks/atoms/servicesAtom';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useVisibleAtomValue } from '../../hooks/useVisibleAtomValue';
import type { RecordDefinition } from '../../types/storage';

interface UnreadableRecordNoticeProps<Value> {
  definition: RecordDefinition<Value>;
  /** What the user calls the record's contents, in the plural. */
  name: string;
}

/** Reports a damaged record. Dismissing it backs the record up and stores the readable part. */
export function UnreadableRecordNotice<Value>({
  definition,
  name,
}: UnreadableRecordNoticeProps<Value>): ReactElement | null {
  const saveRecord = useSaveRecord(definition);
  const isUnreadableAtom = useMemo(
    () =>
      atom((get) => {
        get(recordRevisionAtom);
        return get(servicesAtom).recordStore.isRecordUnreadable(definition);
      }),
    [definition],
  );
  if (!useVisibleAtomValue(isUnreadableAtom)) return null;
  return (
    <Notice
      tone="warning"
      icon={CircleAlert}
      title={`Some saved ${name} couldn’t be read`}
      message={`Check your ${name}, and set up again any that are missing.`}
      action={{ label: 'Dismiss', onPress: () => void saveRecord((value) => value) }}
    />
  );
}
