import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { createFilePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

function arrangePickedFile(size) {
  const cachedCopy = { size, text: jest.fn().mockResolvedValue('Date,CC'), delete: jest.fn() };
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/copy.csv', name: 'patch.csv' }] });
  File.mockImplementation(() => cachedCopy);
  return cachedCopy;
}

it('reads a file of exactly maxByteCount', async () => {
  arrangePickedFile(100);

  const result = await createFilePicker().pickTextFile(100);

  expect(result).toEqual({ status: 'picked', fileName: 'patch.csv', text: 'Date,CC' });
});

it('does not read a larger file', async () => {
  const cachedCopy = arrangePickedFile(101);

  await createFilePicker().pickTextFile(100);

  expect(cachedCopy.text).not.toHaveBeenCalled();
});

it.each([100, 101])('deletes the cached copy of a file of %i bytes', async (size) => {
  const cachedCopy = arrangePickedFile(size);

  await createFilePicker().pickTextFile(100);

  expect(cachedCopy.delete).toHaveBeenCalledTimes(1);
});
