import { mkdir } from '@dr.pogodin/react-native-fs';
import { open } from '@op-engineering/op-sqlite';
import { openSqlDriver, openSqlFile } from '@/adapters/storage/sql-driver';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  mkdir: jest.fn(),
}));

beforeEach(() => {
  open.mockReturnValue({
    executeRaw: async () => ({ rawRows: [[1]], columnNames: ['a'], rowsAffected: 0 }),
  });
});

it('returns rows as arrays', async () => {
  expect(await (await openSqlDriver()).executeStatement('select 1', [])).toEqual([[1]]);
});

it('opens the database in a directory that is excluded from backups', async () => {
  await openSqlDriver();

  expect(mkdir).toHaveBeenLastCalledWith(open.mock.lastCall[0].location, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('keeps the temporary files of any connection in memory', async () => {
  const executeRaw = jest.fn();
  open.mockReturnValue({ executeRaw });

  await openSqlFile('/Library/Caches/copy.sqlite');

  expect(executeRaw).toHaveBeenCalledWith('pragma temp_store = memory');
});
