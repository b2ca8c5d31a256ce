import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { files } from '../device/files';

const mockDisk = new Map<string, string>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: function (...segments) {
    const uri = segments.join('/');
    return {
      uri,
      size: mockDisk.get(uri)?.length,
      arrayBuffer: async () => mockDisk.get(uri),
      create: () => mockDisk.set(uri, ''),
      write: text => mockDisk.set(uri, text),
      delete: () => mockDisk.delete(uri),
    };
  },
}));

beforeEach(() => {
  mockDisk.set('cache/list.csv', 'Title,Year');
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ assets: [{ uri: 'cache/list.csv' }] });
});

test('a picked file is read, and its cached copy deleted', async () => {
  expect(await files.pickFile(10)).toBe('Title,Year');
  expect(mockDisk.has('cache/list.csv')).toBe(false);
});

test('a file over maxBytes is not read', async () => {
  expect(await files.pickFile(9)).toBe('too_large');
});

test('cancelling the picker gives no file', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile(10)).toBeNull();
});

test('the share sheet gets a CSV file with the text', async () => {
  await files.shareCsv('library.csv', 'Name');
  expect(mockDisk.get('cache/library.csv')).toBe('Name');
  expect(shareAsync).toHaveBeenCalledWith(
    'cache/library.csv',
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});
