import fc from 'fast-check';
import { classifyEruptionPhase } from './classifyEruptionPhase';

const FORECASTS = [
  'Episode 13 fountaining is likely to begin between March 4 and 9.',
  'Lava fountains could resume with little warning.',
  'If inflation continues, episode 13 starts this week.',
  'Overflows, spattering, or fountaining may occur.',
];

const SYNOPSES_BY_PHASE = {
  fountaining: [
    'The eruption continues. Fountaining vigor has increased.',
    'Episode 12 began earlier than expected.',
    'The twelfth episode began at dawn.',
    'Without warning, lava fountaining began at dawn.',
    'Episode 12 paused at noon and resumed at 2 p.m.',
    'Lava fountaining has not stopped.',
    'North vent fountaining stopped, but the south vent continues to fountain.',
    'Lava fountains, which could drop tephra on the highway, are 900 feet high.',
    'The pause in the eruption ended at dawn when episode 12 began.',
    'Episode 12 began at dawn and the plume is over Pāhala.',
    'Precursory activity escalated into sustained fountaining at dawn.',
    'Episode 12 began in the crater at 4:10 a.m. HST on May 3.',
    'Epsiode 12 began at dawn, and fountains are 300 feet high.',
    'Episode 12, which started before dawn, continues this afternoon.',
    'As forecast, episode 12 has begun.',
    'Episode 12 began at noon and is expected to last about ten hours.',
    'Precursory overflows ended and episode 12 fountaining began at 6 p.m.',
    'After a pause of 19 days, lava fountaining started at the north vent.',
    'Episode 11 ended on April 9. Episode 12 began this morning.',
    'Episode 12 began at noon. No lava is threatening any road.',
    'Episode 12 continues. South vent fountains stopped at noon.',
    'Mauna Loa is erupting. A new fissure is producing tall lava fountains.',
    'The rift eruption continues. Fountains reached 50 m overnight. The summit is not erupting.',
  ],
  lavaActive: [
    'The eruption paused through the night and reactivated at dawn.',
    'Kīlauea continues to erupt at its summit.',
    'Mauna Loa has started to erupt.',
    'Kīlauea is once again erupting.',
    'HVO has confirmed an eruption on the rift zone.',
    'The eruption continues, although lava fountains are no longer visible.',
    'The eruption is paused. Two short overflows occurred overnight.',
    'Precursory activity began with fountains 15 feet high.',
    'Precursory activity ahead of episode 12 began around noon.',
    'Low dome fountains are feeding a short flow.',
    'The summit eruption is paused. Precursory overflows started last night.',
    'An eruption began on the Southwest Rift Zone shortly after midnight.',
    'Lava flows are advancing northward, but there is no lava in the Southwest Rift Zone.',
    'Fountaining has stopped, but lava continues to pour from the vent.',
    'Episode 12 has not begun. Overflows continue from the south vent.',
    'The lava lake remains active.',
  ],
  inactive: [
    'Episode 12 has ended. Overflows began at 11:45 a.m. on August 22.',
    'The eruption that began at dawn slowed, and appears to be paused.',
    'Kīlauea isn’t erupting.',
    'Lava fountains reached 100 m before the eruption stopped at dawn.',
    'The eruption is paused. Episode 13 fountaining continues to be delayed.',
    'The eruption is paused. Fissures continue to glow.',
    'Episode 12 began at dawn but stopped at noon.',
    'The pause in the eruption continues.',
    'The eruption is paused. Lava is visible deep in the vent.',
    'The eruption is paused. The episode 13 fountaining window continues through Friday.',
    'Episode 12 began at 4 a.m. and ended at 1 p.m. after nine hours of fountaining.',
    'Episode 12 began at 4 a.m. It stopped at noon. Fountains reached 900 feet.',
    'Episode 12 ended at noon and inflation began at once.',
    'The eruption is paused. Glow continues after episode 12 fountaining.',
    'The eruption is paused. Tephra from episode 12 fountains continues to blow downwind.',
    'The eruption is paused. Lava flows from episode 12 are still moving slowly.',
    'The eruption is paused. The last episode began on April 9.',
    'Kīlauea is not erupting. Fountains reached 1,000 feet in March.',
    'An eruption began on Sunday. Kīlauea is no longer erupting.',
    'No overflows, spattering, or fountaining occurred overnight.',
  ],
  unknown: [
    '',
    'Episode 12 has not yet started.',
    'Inflation toward episode 12 continues.',
    'A new episode of deflation began overnight.',
    'An earthquake swarm began beneath the summit and ended by dawn.',
    'A fissure here erupted in July 1974.',
    'Historically, fissures have erupted in this area.',
    'Most episodes of lava fountaining have continued for a day or less.',
    'Each episode of lava fountaining has continued for several hours.',
    'Mauna Loa last erupted in 2022, when lava fountains fed long flows.',
    'HVO is watching for signs of a new eruption.',
    ...FORECASTS,
  ],
};

describe.each(Object.entries(SYNOPSES_BY_PHASE))('%s', (expectedPhase, synopses) => {
  it.each(synopses)('is the phase of "%s"', (synopsis) => {
    expect(classifyEruptionPhase(synopsis).phase).toBe(expectedPhase);
  });
});

it('returns the sentence that states the phase', () => {
  const { sentence } = classifyEruptionPhase(
    'Kīlauea is erupting.Episode 12 began at 4:10 a.m. HST on Dec. 3. Ash is falling.',
  );

  expect(sentence).toBe('Episode 12 began at 4:10 a.m. HST on Dec. 3.');
});

it('returns the number of the reported episode, not of the forecast one', () => {
  expect(classifyEruptionPhase(`Episode 12 has ended. ${FORECASTS[0]}`).episodeNumber).toBe(12);
});

it.each([
  ['A new fissure opened and is feeding lava flows.', true],
  ['Episode 12 began at noon. Lava flows could reach the road.', false],
  ['Kīlauea is erupting. No lava flows have been seen.', false],
])('reads whether "%s" reports lava flows', (synopsis, expectedValue) => {
  expect(classifyEruptionPhase(synopsis).reportsLavaFlows).toBe(expectedValue);
});

it('keeps the phase when forecasts are appended', () => {
  const synopses = fc.constantFrom(...Object.values(SYNOPSES_BY_PHASE).flat());
  fc.assert(
    fc.property(synopses, fc.shuffledSubarray(FORECASTS), (synopsis, forecasts) => {
      const { phase } = classifyEruptionPhase([synopsis, ...forecasts].join(' '));

      expect(phase).toBe(classifyEruptionPhase(synopsis).phase);
    }),
    { seed: 3 },
  );
});
