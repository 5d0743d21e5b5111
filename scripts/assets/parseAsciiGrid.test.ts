import { sampleElevationM } from '../../src/services/geometry/elevationGrid';
import { parseAsciiGrid } from './parseAsciiGrid';

const CENTER_HEADER = 'ncols 2\nnrows 2\nxllcenter -156\nyllcenter 19\ncellsize 1\nNODATA_value -99999\n';
const CORNER_HEADER = 'NCOLS 2\r\nNROWS 2\r\nXLLCORNER -156.5\r\nYLLCORNER 18.5\r\nCELLSIZE 1.0\r\n';

it.each([CENTER_HEADER, CORNER_HEADER])('locates the nodes of a grid with the header %p', (header) => {
  expect(parseAsciiGrid(`${header}1 2\n3 4`).bbox).toEqual({ minLat: 19, maxLat: 20, minLon: -156, maxLon: -155 });
});

it('reads the first row as the northern one', () => {
  const grid = parseAsciiGrid(`${CENTER_HEADER}100 200\n-300 400`);

  expect(sampleElevationM(grid, { lat: 20, lon: -155.5 })).toBe(150);
});

it('rejects a grid with a missing elevation', () => {
  expect(() => parseAsciiGrid(`${CENTER_HEADER}1 2\n3 -99999`)).toThrow('Expected 4 elevations; read 3');
});
