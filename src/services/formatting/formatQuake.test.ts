import { formatPlace } from './formatQuake';

it.each([
  ['8 km SSW of Pahala, Hawaii', 'km', '8 km SSW of Pāhala'],
  ['8km SSW of P?hala, Hawaii', 'mi', '5 mi SSW of Pāhala'],
  ['1 km N of Honoka‘a, Hawaii', 'mi', '0.6 mi N of Honokaʻa'],
  ['0 km E of Volcano, Hawaii', 'km', 'Near Volcano'],
  ['161 km E of Kapaau, Japan', 'mi', '100 mi E of Kapaau, Japan'],
  ['South Sandwich Islands region', 'mi', 'South Sandwich Islands region'],
  ['', 'km', '19.187° N, 155.493° W'],
])('formats %p in %s as %p', (place, units, expectedText) => {
  expect(formatPlace({ place, lat: 19.187, lon: -155.493 }, units)).toBe(expectedText);
});
