import { findForecast, findForecastWindow } from './findForecast';

it('returns the sentence that dates the next episode', () => {
  const forecast = findForecast('It paused on May 1. Another episode is likely on Jun. 2-6.');

  expect(forecast).toBe('Another episode is likely on Jun. 2-6.');
});

it.each([
  'Another episode is likely, but it is too soon to say when.',
  'The forecast for episode XX is MONTH XX.',
  'Rain is expected today.',
  'As forecast, episode 12 began on May 3.',
])('finds no forecast in "%s"', (synopsis) => {
  expect(findForecast(synopsis)).toBeNull();
});

it.each([
  ['The next episode is likely between May 2 and 6.', 'between May 2 and 6'],
  ['Fountains are expected today or tomorrow.', 'today or tomorrow'],
  ['Episode 9 is likely to start in 10-15 days.', 'in 10-15 days'],
])('extracts the window of "%s"', (sentence, expectedWindow) => {
  expect(findForecastWindow(sentence)).toBe(expectedWindow);
});

it('finds no window in a negated forecast', () => {
  expect(findForecastWindow('Episode 13 is not expected today.')).toBeNull();
});
