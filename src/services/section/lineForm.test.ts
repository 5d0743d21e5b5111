import { createSectionLine } from '../../../dev/factories/createSectionLine';
import { createLineFormSchema, createLineFormValues } from './lineForm';
import { PRESET_LINES } from './presetLines';

function parseForm(overrides) {
  const values = { ...createLineFormValues(createSectionLine()), ...overrides };
  return createLineFormSchema(PRESET_LINES).safeParse(values);
}

it('parses the values of a line back into that line', () => {
  expect(createSectionLine()).toMatchObject(parseForm({}).data);
});

it.each(['155.5', '-155.5', '155,5', ' 155.5 '])('reads the longitude %p as west', (startLon) => {
  expect(parseForm({ startLon }).data.startLon).toBe(-155.5);
});

it.each([
  ['name', '  ', 'Enter a name'],
  ['name', 'x'.repeat(41), 'Use at most 40 characters'],
  ['name', 'kilauea sw rift', 'Another line has this name'],
  ['startLat', '21', 'Enter 18.5 to 20.5'],
  ['startLat', '', 'Enter 18.5 to 20.5'],
  ['endLon', 'west', 'Enter 154.5 to 156.4'],
  ['endLat', '19.2', 'Move A′ farther from A'],
])('rejects %s %p', (fieldName, value, message) => {
  expect(parseForm({ [fieldName]: value }).error.issues).toMatchObject([
    { path: [fieldName], message },
  ]);
});
