import type { TextColumnName } from '../../types/catalog';
import type { Quake } from '../../types/quake';
import { splitPlace } from '../quakes/splitPlace';

/** Stands for the id at the end of a URL, so that one dictionary value serves every USGS row. */
const ID_PLACEHOLDER = '\u0000';

type TextFields = Pick<Quake, 'id' | 'ids' | 'place' | 'url' | 'magType' | 'type' | 'status'>;

/** Splits the text fields of a quake into column values that repeat across rows. */
export function encodeQuakeText(quake: TextFields): Record<TextColumnName, string> {
  const { id, ids, place, url, magType, type, status } = quake;
  const placeName = splitPlace(place).name;
  return {
    id,
    aliases: ids.length === 1 ? '' : ids.filter((alias) => alias !== id).join(','),
    placeOffset: place.slice(0, place.length - placeName.length),
    placeName,
    urlTemplate: id !== '' && url.endsWith(id) ? url.slice(0, -id.length) + ID_PLACEHOLDER : url,
    magType,
    type,
    status,
  };
}

/** The inverse of `encodeQuakeText`. */
export function decodeQuakeText(getText: (columnName: TextColumnName) => string): TextFields {
  const id = getText('id');
  const aliases = getText('aliases');
  const urlTemplate = getText('urlTemplate');
  return {
    id,
    ids: aliases === '' ? [id] : [id, ...aliases.split(',')],
    place: getText('placeOffset') + getText('placeName'),
    url: urlTemplate.endsWith(ID_PLACEHOLDER) ? urlTemplate.slice(0, -1) + id : urlTemplate,
    magType: getText('magType'),
    type: getText('type'),
    status: getText('status'),
  };
}
