import { extractAllTerms, extractKeyTerms } from './searchTerms';

/** Maps the FAQ's wording to other words and phrases that people type for it. */
const SYNONYMS: Record<string, string[]> = {
  Kamaʻehuakanaloa: ['Lōʻihi', 'Kamaʻehu', 'new island', 'next island'],
  Kīlauea: ['the volcano'],
  'Mauna Kea': ['Maunakea'],
  'Mauna Loa': ['Maunaloa'],
  earthquake: ['quake', 'temblor'],
  tsunami: ['tidal wave'],
  vog: ['smog', 'haze'],
  'sulfur dioxide': ['SO2', 'sulphur'],
  'carbon dioxide': ['CO2'],
  'Thirty Meter Telescope': ['TMT'],
  'national park': ['HVNP', 'HAVO'],
  'hot spot': ['hotspot'],
  'live cameras': ['webcam', 'cam', 'livestream'],
  photograph: ['photo', 'picture', 'photography'],
  phone: ['iPhone', 'smartphone'],
  'child children': ['kid', 'keiki', 'baby', 'toddler', 'child', 'children'],
  telescopes: ['stargazing', 'astronomy'],
  pets: ['dog', 'cat'],
  home: ['house'],
  largest: ['biggest', 'strongest'],
  'tall high': ['height', 'elevation'],
  big: ['size'],
  old: ['age'],
  hot: ['temperature'],
  fast: ['speed'],
  cost: ['fee', 'price', 'ticket'],
  killed: ['die', 'death', 'dead'],
  safe: ['safety'],
  'safe to visit during an eruption': [
    'volcano dangerous',
    'volcano safe',
    'Kīlauea dangerous',
    'Kīlauea safe',
  ],
  'bad for health': ['vog dangerous', 'vog safe'],
  'pāhoehoe and ʻaʻā': ['types of lava', 'kinds of lava', 'lava types'],
  'earthquake I felt': ['earthquake just now', 'quake just now', 'was that an earthquake'],
  should: ['what to do', 'what do I do'],
  again: ['next'],
  taller: ['tallest'],
  'see lava': ['lava viewing', 'view lava', 'watch lava'],
  'report felt': ['did you feel it'],
  'large earthquake': ['big one'],
  'bad luck': ['curse'],
  now: ['today', 'tonight'],
  'pronounce say': ['pronunciation', 'pronounce'],
  predicted: ['forecast'],
  visit: ['vacation', 'trip'],
};

/** The outer spaces make a substring test match whole terms only. */
function joinTerms(terms: string[]): string {
  return ` ${terms.join(' ')} `;
}

const SYNONYM_RULES = Object.entries(SYNONYMS).flatMap(([wording, phrases]) =>
  phrases.map((phrase) => ({
    phrase: joinTerms(extractAllTerms(phrase)),
    terms: extractKeyTerms(wording),
  })),
);

/** Returns the terms of the FAQ's wording for each synonym in `queryTerms`. */
export function findSynonymTerms(queryTerms: string[]): string[] {
  const queryText = joinTerms(queryTerms);
  const rules = SYNONYM_RULES.filter(({ phrase }) => queryText.includes(phrase));
  return rules.flatMap(({ terms }) => terms);
}
