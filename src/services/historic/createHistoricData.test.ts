import { createQuake } from '../../../dev/factories/createQuake';
import { createCatalog } from '../catalog/createCatalog';
import { createHistoricData } from './createHistoricData';

it.each([
  ['Mauna Loa', 'bigIsland', { lat: 19.47, lon: -155.6 }],
  ['Kamaʻehuakanaloa', 'bigIslandLoihi', { lat: 18.92, lon: -155.27 }],
  ['Maui', 'hawaii', { lat: 20.8, lon: -156.3 }],
  ['Alaska', 'world', { lat: 61, lon: -150 }],
])(
  'encloses quakes at Kīlauea and %s in the region %s',
  async (_name, expectedRegion, epicenter) => {
    const catalog = createCatalog([createQuake(), createQuake(epicenter), createQuake()], 'file');

    const { source } = await createHistoricData(catalog, { id: 'file', label: 'File', bytes: 1 });

    expect(source.enclosingRegion).toBe(expectedRegion);
  },
);
