import { normalizeSearchText } from './normalizeSearchText';

const STATE_SUFFIX = /, (Hawaii|HI)$/;

const HAWAIIAN_SPELLINGS = [
  'Hāna',
  'Hawaiʻi region',
  'Hāwī',
  'Hōlualoa',
  'Hōnaunau-Nāpōʻopoʻo',
  'Honokaʻa',
  'Honomū',
  'Island of Hawaiʻi',
  'Kahaluʻu-Keauhou',
  'Kapaʻau',
  'Keaʻau',
  'Lānaʻi City',
  'Laupāhoehoe',
  'Nāʻālehu',
  'Paʻauilo',
  'Pāhala',
  'Pāhoa',
  'Pāpaʻikou',
  'Pepeʻekeo',
  'Puakō',
  'Waiʻōhinu',
];

// Older USGS records have `?` in place of a vowel with a kahakō, as in `P?hala`.
const spellingByNormalizedName = new Map(
  HAWAIIAN_SPELLINGS.flatMap((spelling) => [
    [normalizeSearchText(spelling), spelling],
    [normalizeSearchText(spelling.replace(/[āēīōū]/g, '?')), spelling],
  ]),
);

/** Drops the state from a name in Hawaii and restores its ʻokina and kahakō. */
export function formatPlaceName(name: string): string {
  if (!STATE_SUFFIX.test(name)) return name;
  const localName = name.replace(STATE_SUFFIX, '');
  return (
    spellingByNormalizedName.get(normalizeSearchText(localName)) ?? localName.replace(/[‘']/g, 'ʻ')
  );
}
