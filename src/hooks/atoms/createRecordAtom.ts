import { atom, type Atom } from 'jotai';
import type { RecordDefinition } from '../../types/storage';
import { servicesAtom } from './servicesAtom';

/** Incremented whenever the record store changes. */
export const recordRevisionAtom = atom(0);

/** Returns a read-only mirror of a stored record. Write through `recordStore.updateRecord`. */
export function createRecordAtom<Value>(definition: RecordDefinition<Value>): Atom<Value> {
  return atom((get) => {
    get(recordRevisionAtom);
    return get(servicesAtom).recordStore.getRecord(definition);
  });
}
