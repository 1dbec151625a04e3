import { z } from 'zod';

import { createRecordStore, NewerVersionError } from '../../src/repositories/createRecordStore';
import { createFakeStorage } from '../fakes/fakeStorage';

const NEWER_VALUE = '{"version":2,"payload":"unknown"}';

function createNoteStore(initialItems = {}) {
  const storage = createFakeStorage(initialItems);
  return { storage, notes: createRecordStore(storage, 'note', z.object({ text: z.string() })) };
}

it('stores a record at its own key with the format version', async () => {
  const { storage, notes } = createNoteStore();
  await notes.writeRecord('a', { text: 'one' });
  expect([...storage.items]).toEqual([['note:a', '{"version":1,"data":{"text":"one"}}']]);
});

it('reads a written record', async () => {
  const { notes } = createNoteStore();
  await notes.writeRecord('a', { text: 'one' });
  expect(await notes.readRecord('a')).toEqual({ text: 'one' });
});

it('reads a removed record as null', async () => {
  const { notes } = createNoteStore();
  await notes.writeRecord('a', { text: 'one' });
  await notes.removeRecord('a');
  expect(await notes.readRecord('a')).toBeNull();
});

it('rejects when the read fails', async () => {
  const { storage, notes } = createNoteStore();
  storage.shouldFailReads = true;
  await expect(notes.readRecord('a')).rejects.toThrow('read failed');
});

it('ignores keys of a longer prefix', async () => {
  const { notes } = createNoteStore({ 'notebook:a': 'other' });
  expect(await notes.listIds()).toEqual([]);
});

describe('a corrupt record', () => {
  it.each(['{"version":1,"da', '', 'null', '{"text":"one"}', '{"version":1,"data":{"text":7}}'])(
    'moves to quarantine: %j',
    async (value) => {
      const { storage, notes } = createNoteStore({ 'note:a': value });
      await notes.readRecord('a');
      expect([...storage.items]).toEqual([['quarantine:note:a:0', value]]);
    },
  );

  it('does not affect other records', async () => {
    const { notes } = createNoteStore({ 'note:a': 'corrupt' });
    await notes.writeRecord('b', { text: 'two' });
    expect(await notes.readAllRecords()).toEqual([{ text: 'two' }]);
  });

  it('does not overwrite an earlier quarantined copy', async () => {
    const { storage, notes } = createNoteStore({ 'note:a': 'second', 'quarantine:note:a:0': 'first' });
    await notes.readRecord('a');
    expect([...storage.items.values()]).toEqual(['first', 'second']);
  });

  it('stays at its key when the disk is full', async () => {
    const { storage, notes } = createNoteStore({ 'note:a': 'corrupt' });
    storage.shouldFailWrites = true;
    await notes.readRecord('a');
    expect(storage.items.get('note:a')).toBe('corrupt');
  });

  it('is quarantined before a write replaces it', async () => {
    const { storage, notes } = createNoteStore({ 'note:a': 'corrupt' });
    await notes.writeRecord('a', { text: 'one' });
    expect(storage.items.get('quarantine:note:a:0')).toBe('corrupt');
  });
});

describe('a record with a newer format version', () => {
  it.each(['readRecord', 'writeRecord', 'removeRecord'])('is refused unchanged by %s', async (methodName) => {
    const { storage, notes } = createNoteStore({ 'note:a': NEWER_VALUE });
    await expect(notes[methodName]('a', { text: 'one' })).rejects.toBeInstanceOf(NewerVersionError);
    expect([...storage.items]).toEqual([['note:a', NEWER_VALUE]]);
  });
});
