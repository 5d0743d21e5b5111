import { atom } from 'jotai';
import { resolveSettings, settingsRecord } from '../../services/storage/settingsRecord';
import { createRecordAtom } from './createRecordAtom';
import { servicesAtom } from './servicesAtom';

const storedSettingsAtom = createRecordAtom(settingsRecord);

export const settingsAtom = atom((get) =>
  resolveSettings(get(storedSettingsAtom), get(servicesAtom).getRegionCode()),
);
