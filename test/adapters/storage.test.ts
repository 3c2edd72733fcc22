import * as nativeFiles from '@dr.pogodin/react-native-fs';
import { open } from '@op-engineering/op-sqlite';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { listContents, unzip } from 'react-native-zip-archive';
import { archiver } from '@/adapters/storage/archiver';
import { databaseFiles } from '@/adapters/storage/database-files';
import { documentPicker } from '@/adapters/storage/document-picker';
import { fileSystem } from '@/adapters/storage/file-system';
import { shareSheet } from '@/adapters/storage/share-sheet';
import { CorruptArchiveError } from '@/lib/interfaces/storage';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  CachesDirectoryPath: '/Library/Caches',
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-zip-archive', () => ({ listContents: jest.fn(), unzip: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

describe('fileSystem', () => {
  it('decodes a range from base64', async () => {
    nativeFiles.stat.mockResolvedValue({ size: 10 });
    nativeFiles.read.mockResolvedValue('/wA=');

    const bytes = await fileSystem.readBytes('/a', { position: 8, length: 100 });

    expect(nativeFiles.read).toHaveBeenCalledWith('/a', 2, 8, 'base64');
    expect([...bytes]).toEqual([255, 0]);
  });

  it('reads no bytes at the end of a file, where Android rejects', async () => {
    nativeFiles.stat.mockResolvedValue({ size: 10 });
    nativeFiles.read.mockRejectedValue(new Error('ArrayIndexOutOfBoundsException'));

    expect(await fileSystem.readBytes('/a', { position: 10, length: 100 })).toHaveLength(0);
  });

  it('removes the target before a move, because iOS cannot overwrite', async () => {
    nativeFiles.exists.mockResolvedValue(true);
    nativeFiles.moveFile.mockImplementation(async () =>
      expect(nativeFiles.unlink).toHaveBeenCalledWith('/b/c'),
    );

    await fileSystem.move('/a', '/b/c');

    expect(nativeFiles.moveFile).toHaveBeenCalledWith('/a', '/b/c');
  });

  it('lists no names for a missing directory', async () => {
    nativeFiles.exists.mockResolvedValue(false);

    expect(await fileSystem.listNames('/missing')).toEqual([]);
  });
});

it('shares an encoded file URL, and does not treat Cancel as a failure', async () => {
  await shareSheet.shareFile('/Library/Caches/Trip #1.pdf', 'application/pdf');

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///Library/Caches/Trip%20%231.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

describe('documentPicker', () => {
  beforeEach(() => pick.mockResolvedValue([{ uri: 'content://1', name: '../My trip.gpx' }]));

  it('returns the decoded path of the copy and the picked name', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///a%20b/picked-file' }]);

    expect(await documentPicker.pickFile()).toEqual({
      path: '/a b/picked-file',
      name: '../My trip.gpx',
    });
  });

  it('returns null when the user cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await documentPicker.pickFile()).toBeNull();
  });

  it('rejects when the copy fails', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

    await expect(documentPicker.pickFile()).rejects.toThrow('No space left');
  });
});

describe('archiver', () => {
  const unzipError = Object.assign(new Error('unzip failed'), { code: 'ERR_UNZIP' });

  it('lists files without directories', async () => {
    listContents.mockResolvedValue([
      { path: 'photos/', size: 0, isDirectory: true },
      { path: 'photos/a.jpg', size: 5, isDirectory: false },
    ]);

    expect(await archiver.listEntries('/a.zip')).toEqual([{ path: 'photos/a.jpg', size: 5 }]);
  });

  it('reports a failed extraction as a corrupt archive when there is free space', async () => {
    unzip.mockRejectedValue(unzipError);
    nativeFiles.getFSInfo.mockResolvedValue({ freeSpace: 5e9 });

    await expect(archiver.extractEntries('/a.zip', ['a'], '/b')).rejects.toThrow(
      CorruptArchiveError,
    );
  });

  it('passes on a failed extraction when the disk is full', async () => {
    unzip.mockRejectedValue(unzipError);
    nativeFiles.getFSInfo.mockResolvedValue({ freeSpace: 0 });

    await expect(archiver.extractEntries('/a.zip', ['a'], '/b')).rejects.toBe(unzipError);
  });
});

it('copies the live database through a second connection, and closes that', async () => {
  const connection = { executeRaw: jest.fn(async () => ({ rawRows: [] })), close: jest.fn() };
  open.mockReturnValue(connection);

  await databaseFiles.copyLiveDatabase('/Library/Caches/copy.sqlite');

  expect(connection.executeRaw).toHaveBeenLastCalledWith('vacuum into ?', [
    '/Library/Caches/copy.sqlite',
  ]);
  expect(connection.close).toHaveBeenCalled();
});
