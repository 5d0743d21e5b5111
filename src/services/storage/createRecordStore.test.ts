import { z } from 'zod';
import { FakeKeyValueStore } from '../../../dev/FakeKeyValueStore';
import { createRecordStore } from './createRecordStore';
import { defineListRecord } from './defineListRecord';
import { settingsRecord } from './settingsRecord';

const numbersRecord = defineListRecord('numbers', 1, z.number());

async function loadStore(items = {}) {
  const keyValueStore = new FakeKeyValueStore();
  Object.entries(items).forEach(([key, text]) => keyValueStore.items.set(key, text));
  const store = createRecordStore(keyValueStore);
  await store.loadRecords();
  return { store, keyValueStore };
}

it('reads after a restart what it wrote', async () => {
  const { store, keyValueStore } = await loadStore();
  await store.updateRecord(numbersRecord, () => [1, 2]);

  const restarted = await loadStore(Object.fromEntries(keyValueStore.items));

  expect(restarted.store.getRecord(numbersRecord)).toEqual([1, 2]);
});

it('applies concurrent updates in order', async () => {
  const { store } = await loadStore();

  await Promise.all(
    [1, 2, 3].map((value) => store.updateRecord(numbersRecord, (values) => [...values, value])),
  );

  expect(store.getRecord(numbersRecord)).toEqual([1, 2, 3]);
});

it('leaves a record unchanged when the write fails', async () => {
  const { store, keyValueStore } = await loadStore({
    'record:numbers': '{"version":1,"value":[1]}',
  });
  jest.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('disk is full'));

  await expect(store.updateRecord(numbersRecord, () => [2])).rejects.toThrow('disk is full');

  expect(store.getRecord(numbersRecord)).toEqual([1]);
});

it('keeps the valid items of a list', async () => {
  const { store } = await loadStore({ 'record:numbers': '{"version":1,"value":[1,"two",3]}' });

  expect(store.getRecord(numbersRecord)).toEqual([1, 3]);
});

it('keeps the valid fields of the settings', async () => {
  const { store } = await loadStore({
    'record:settings': '{"version":1,"value":{"units":"mi","theme":"sepia"}}',
  });

  expect(store.getRecord(settingsRecord)).toEqual({ units: 'mi' });
});

it.each([
  ['truncated', '{"version":1,"val'],
  ['of a later version', '{"version":2,"value":[1]}'],
  ['partly invalid', '{"version":1,"value":[1,"two"]}'],
])('backs up a record that is %s before overwriting it', async (_, storedText) => {
  const { store, keyValueStore } = await loadStore({ 'record:numbers': storedText });

  await store.updateRecord(numbersRecord, () => [4]);

  expect([...keyValueStore.items]).toContainEqual([
    expect.stringMatching(/^backup:numbers:/),
    storedText,
  ]);
});

it('does not overwrite a record whose first read failed', async () => {
  const keyValueStore = new FakeKeyValueStore();
  keyValueStore.items.set('record:numbers', '{"version":1,"value":[1]}');
  jest.spyOn(keyValueStore, 'getItem').mockRejectedValueOnce(new Error('database is locked'));

  const values = await createRecordStore(keyValueStore).updateRecord(
    numbersRecord,
    (storedValues) => [...storedValues, 2],
  );

  expect(values).toEqual([1, 2]);
});
