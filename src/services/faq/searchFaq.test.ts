import fc from 'fast-check';
import { runTaskSynchronously } from '../scheduling/slicedTasks';
import { buildFaqIndex } from './buildFaqIndex';
import { FAQ_CATEGORIES, FAQ_ENTRIES } from './faqCategories';
import { searchFaq } from './searchFaq';

const index = runTaskSynchronously(buildFaqIndex(FAQ_CATEGORIES));

function searchQuestions(query: string) {
  return searchFaq(index, query).map(({ entry }) => entry.question);
}

it.each([
  ['kilauea erupting', 'Is Kīlauea erupting right now?'],
  ['loihi', 'What is Kamaʻehuakanaloa?'],
  ['tsunmai', 'What should I do in a tsunami warning?'],
  ['vog', 'What is vog?'],
  ['pahala deep', 'Why are there so many deep earthquakes under Pāhala?'],
  ['lohii', 'What is Kamaʻehuakanaloa?'],
  ['is loihi erupting', 'Is Kamaʻehuakanaloa erupting?'],
  ['is the volcano erupting', 'Is Kīlauea erupting right now?'],
  ['what to do earthquake', 'What should I do during an earthquake?'],
  ['mauna loa next eruption', 'When will Mauna Loa erupt again?'],
  ['asthma', 'Is vog bad for my health?'],
  ['lava viewing', 'Where can I see lava?'],
  ['entrance fee', 'How much does it cost to enter the national park?'],
  ['how were the islands formed', 'How did the Hawaiian Islands form?'],
  ['aa vs pahoehoe', 'What is the difference between pāhoehoe and ʻaʻā?'],
  ['puu oo', 'What was the Puʻuʻōʻō eruption?'],
  ['after shock', 'What is an aftershock?'],
  ['volcano dangerous', 'Is it safe to visit Hawaiʻi Island during an eruption?'],
  ['is vog dangerous', 'Is vog bad for my health?'],
  ['types of lava', 'What is the difference between pāhoehoe and ʻaʻā?'],
  ['earthquake just now', 'How do I report an earthquake that I felt?'],
  ['liquef', 'What is liquefaction?'],
])('ranks a relevant entry in the top three for "%s"', (query, expectedQuestion) => {
  expect(searchQuestions(query).slice(0, 3)).toContain(expectedQuestion);
});

it('ranks each entry first for its own question', () => {
  const outrankedEntries = FAQ_ENTRIES.filter(
    ({ question }) => searchQuestions(question)[0] !== question,
  );

  expect(outrankedEntries.map(({ question }) => question)).toEqual([]);
});

it.each(['Halemaʻumaʻu', "HALEMA'UMA'U", 'halema‘uma’u'])('reads %s as halemaumau', (query) => {
  expect(searchQuestions(query)).toEqual(searchQuestions('halemaumau'));
});

it.each(['Kīlauea', 'Ki\u0304lauea'])('ignores the kahakō in %s', (query) => {
  expect(searchQuestions(query)).toEqual(searchQuestions('kilauea'));
});

it('has results at every keystroke of a question', () => {
  const query = 'how do eruptions damage houses';
  const prefixes = Array.from(query, (_, characterIndex) => query.slice(0, characterIndex + 1));

  expect(prefixes.filter((prefix) => searchQuestions(prefix).length === 0)).toEqual([]);
});

it.each(['', '   ', 'ʻ', 'xylophone'])('finds nothing for "%s"', (query) => {
  expect(searchQuestions(query)).toEqual([]);
});

it('returns at most 30 results for any text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
      expect(searchQuestions(query).length).toBeLessThanOrEqual(30);
    }),
    { seed: 1, examples: [['constructor'], ['__proto__']] },
  );
});
