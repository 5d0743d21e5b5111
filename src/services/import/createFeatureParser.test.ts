import { range } from 'd3-array';
import fc from 'fast-check';
import { createFeatureParser } from './createFeatureParser';

const HEADER = '{"type":"FeatureCollection","features":[';

function parseInChunks(text, chunkLength) {
  const parser = createFeatureParser();
  const features = range(0, text.length, chunkLength).flatMap((start) =>
    parser.parseChunk(text.slice(start, start + chunkLength)),
  );
  return [...features, ...parser.parseEnd()];
}

const valueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom('},{', '"features":[', '\\', ']}', [{ a: 1 }, { a: 2 }], { features: [{}, {}] }),
);

const documentArbitrary = fc
  .tuple(fc.array(fc.record({ properties: valueArbitrary })), valueArbitrary, valueArbitrary)
  .chain(([features, metadata, links]) => {
    const members = Object.entries({ type: 'FeatureCollection', features, metadata, links });
    return fc.shuffledSubarray(members, { minLength: members.length });
  })
  .chain((members) =>
    fc
      .constantFrom('', '  ', '\t')
      .map((indent) => JSON.stringify(Object.fromEntries(members), null, indent)),
  );

const chunkLengthArbitrary = fc.integer({ min: 1, max: 200 });

afterEach(() => jest.restoreAllMocks());

it('agrees with JSON.parse for any key order, whitespace and chunk length', () => {
  fc.assert(
    fc.property(documentArbitrary, chunkLengthArbitrary, (text, chunkLength) => {
      expect(parseInChunks(text, chunkLength)).toEqual(JSON.parse(text).features);
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('reports every proper prefix of a document as truncated', () => {
  fc.assert(
    fc.property(documentArbitrary, chunkLengthArbitrary, fc.nat(), (text, chunkLength, seed) => {
      const prefix = text.slice(0, 1 + (seed % (text.length - 1)));

      expect(() => parseInChunks(prefix, chunkLength)).toThrow('truncatedJson');
    }),
    { seed: 1, numRuns: 300 },
  );
});

it.each([
  ['whitespace alone', ' \n', 'emptyFile'],
  ['CSV', 'time,mag\n1,2', 'invalidJson'],
  ['a NaN', `${HEADER}{"mag":NaN},{}]}`, 'invalidJson'],
  ['two concatenated collections', `${HEADER}{},{}]}${HEADER}{},{}]}`, 'invalidJson'],
  ['newline-delimited features', '{"type":"Feature"}\n{"type":"Feature"}', 'notFeatureCollection'],
  ['an array of features', '[{"type":"Feature"}]', 'notFeatureCollection'],
  ['Esri JSON', '{"geometryType":"esriGeometryPoint","features":[{}]}', 'notFeatureCollection'],
  ['a feature over 1 MB', `${HEADER}{"name":"${'x'.repeat(1_500_000)}"}]}`, 'valueTooLarge'],
])('refuses %s', (_description, text, expectedCode) => {
  expect(() => parseInChunks(text, 200_000)).toThrow(expectedCode);
});

it('refuses invalid JSON without waiting for the end of the file', () => {
  expect(() => createFeatureParser().parseChunk(`${HEADER}{"mag":NaN},{`)).toThrow('invalidJson');
});

it('parses a chunk once when its features contain arrays of objects', () => {
  const feature = '{"type":"Feature","picks":[{"phase":"P"},{"phase":"S"}]}';
  const parseJson = jest.spyOn(JSON, 'parse');

  createFeatureParser().parseChunk(`${HEADER}${feature},${feature}`);

  expect(parseJson).toHaveBeenCalledTimes(1);
});
