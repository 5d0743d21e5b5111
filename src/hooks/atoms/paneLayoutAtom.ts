import { paneLayoutRecord } from '../../services/panes/paneLayout';
import { createRecordAtom } from './createRecordAtom';

export const paneLayoutAtom = createRecordAtom(paneLayoutRecord);
