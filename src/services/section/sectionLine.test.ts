import { createSectionLine } from '../../../dev/factories/createSectionLine';
import { fitLineOnMap, isLineOnMap } from './fitLineOnMap';
import { DEFAULT_LINE, PRESET_LINES } from './presetLines';
import { getEndpoint, moveEndpoint, redrawLine, UNSAVED_LINE_ID } from './sectionLine';

const HILO = { lat: 19.73, lon: -155.091 };
const KONA = { lat: 19.64, lon: -155.999 };

describe('moveEndpoint', () => {
  it('turns a preset into an unsaved line', () => {
    expect(moveEndpoint(DEFAULT_LINE, 'end', HILO)).toMatchObject({
      id: UNSAVED_LINE_ID,
      preset: false,
      endLat: HILO.lat,
      endLon: HILO.lon,
    });
  });

  it('keeps the id of a saved line', () => {
    expect(moveEndpoint(createSectionLine({ id: 'saved' }), 'end', HILO).id).toBe('saved');
  });

  it('clamps the endpoint to the terrain', () => {
    const movedLine = moveEndpoint(DEFAULT_LINE, 'start', { lat: 10, lon: -170 });

    expect(getEndpoint(movedLine, 'start')).toEqual({ lat: 18.5, lon: -156.4 });
  });

  it('ignores a move onto the other endpoint', () => {
    expect(moveEndpoint(DEFAULT_LINE, 'start', getEndpoint(DEFAULT_LINE, 'end'))).toBe(
      DEFAULT_LINE,
    );
  });
});

describe('redrawLine', () => {
  it('does not replace the saved line that was displayed', () => {
    expect(redrawLine(createSectionLine(), KONA, HILO).id).toBe(UNSAVED_LINE_ID);
  });

  it('ignores a line of zero length', () => {
    expect(redrawLine(DEFAULT_LINE, HILO, HILO)).toBe(DEFAULT_LINE);
  });
});

it.each(PRESET_LINES)('fits both handles of $name on the smallest map', (line) => {
  expect(isLineOnMap(line, fitLineOnMap(line, { width: 236, height: 176 }))).toBe(true);
});
