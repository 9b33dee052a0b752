import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createFileAccess } from '@/utils/platform/fileAccess';

const PICKED_URI = 'cache/DocumentPicker/park.csv';

/** Null stands for content that is not UTF-8. */
const mockTextsByUri = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class FakeEntry {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    listUris() {
      return [...mockTextsByUri.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.listUris().length > 0;
    }
    get size() {
      return mockTextsByUri.get(this.uri)?.length ?? 0;
    }
    async text() {
      return mockTextsByUri.get(this.uri) ?? Promise.reject(new Error(`${this.uri} is not UTF-8`));
    }
    create() {
      this.write('');
    }
    write(text) {
      mockTextsByUri.set(this.uri, text);
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of this.listUris()) mockTextsByUri.delete(uri);
    }
  }
  return { File: FakeEntry, Directory: FakeEntry, Paths: { cache: 'cache' } };
});

beforeEach(() => {
  mockTextsByUri.clear();
  Platform.OS = 'android';
});

test.each([
  ['12345', { status: 'picked', text: '12345' }],
  ['123456', { status: 'tooLarge' }],
  [null, { status: 'unreadable' }],
])("deletes the picker's copy of content %j and resolves to %j", async (text, expected) => {
  mockTextsByUri.set(PICKED_URI, text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PICKED_URI }] });

  const result = await createFileAccess().pickTextFile(5);

  expect(result).toEqual(expected);
  expect(mockTextsByUri.size).toBe(0);
});

test('leaves no copy on iOS, where the system makes the first one', async () => {
  Platform.OS = 'ios';
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
    const inboxUri = 'container/tmp/app.uptower.mobile-Inbox/park.csv';
    const uri = copyToCacheDirectory ? PICKED_URI : inboxUri;
    mockTextsByUri.set(inboxUri, 'a,b').set(uri, 'a,b');
    return { canceled: false, assets: [{ uri }] };
  });

  const result = await createFileAccess().pickTextFile(5);

  expect(result).toEqual({ status: 'picked', text: 'a,b' });
  expect(mockTextsByUri.size).toBe(0);
});

test("never deletes the user's original file", async () => {
  const uri = 'content://downloads/park.csv';
  mockTextsByUri.set(uri, 'a,b');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });

  await createFileAccess().pickTextFile(5);

  expect(mockTextsByUri.get(uri)).toBe('a,b');
});

test('reports a cancelled picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createFileAccess().pickTextFile(5)).toEqual({ status: 'cancelled' });
});

test('keeps a shared file readable for the receiving app', async () => {
  await createFileAccess().shareCsvFile('log.csv', 'a,b');

  const [sharedUri] = shareAsync.mock.lastCall;
  expect(mockTextsByUri.get(sharedUri)).toBe('a,b');
});

test('deletes exported files and leftover imports, and no other cached file', async () => {
  const files = createFileAccess();
  await files.shareCsvFile('log.csv', 'a,b');
  mockTextsByUri.set(PICKED_URI, 'c,d').set('cache/font.ttf', '');

  await files.deleteTemporaryFiles();

  expect([...mockTextsByUri.keys()]).toEqual(['cache/font.ttf']);
});

test('resolves when there is no temporary file to delete', async () => {
  await expect(createFileAccess().deleteTemporaryFiles()).resolves.toBeUndefined();
});
