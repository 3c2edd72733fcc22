import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, parse, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import initSqlJs from 'sql.js';
import { openDatabase } from '@/db/open-database';
import { ImportError } from '@/lib/history-import/import-error';
import { importHistory } from '@/services/history-import/import-history';
import { createFakeDependencies } from '../fakes/dependencies';
import { diskReader } from './disk-reader';
import { parseTrace } from './parse-trace';
import { type DetectedHistory, readHistory } from './read-history';
import { type ReplayOptions, replayTrace } from './replay-trace';

type ReplayResult = DetectedHistory & { error?: string };

const USAGE =
  'Usage: npm run replay -- INPUT_DIRECTORY OUTPUT_DIRECTORY [--batch-size N] [--restart]';

const INPUT_PATTERN = /\.(csv|json|gpx)$/i;
/** Labels and earlier outputs may share the directory with the inputs. */
const RESULT_PATTERN = /(^|\.)(expected|detected)\.json$/i;

async function replayFile(path: string, options: ReplayOptions): Promise<ReplayResult> {
  const isTrace = parse(path).ext.toLowerCase() === '.csv';
  const connection = new (await initSqlJs()).Database();
  const dependencies = createFakeDependencies({
    connection,
    time: isTrace ? 0 : Date.now(),
    timeZone: 'UTC',
    position: { lat: 0, lon: 0 },
  });
  try {
    const database = await openDatabase(await dependencies.openSqlDriver());
    if (isTrace) await replayTrace(dependencies, parseTrace(readFileSync(path, 'utf8')), options);
    else await importHistory(database, { fileSystem: diskReader, clock: dependencies.clock }, path);
    return await readHistory(database);
  } catch (error) {
    if (error instanceof ImportError) return { visits: [], trips: [], error: error.message };
    throw error;
  } finally {
    connection.close();
  }
}

async function runReplay(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      'batch-size': { type: 'string', default: '200' },
      restart: { type: 'boolean', default: false },
    },
  });
  // npm runs scripts in the project root; INIT_CWD is where the user typed the command.
  const [inputDirectory, outputDirectory] = positionals.map(path =>
    resolve(process.env.INIT_CWD ?? '.', path),
  );
  const batchSize = Number(values['batch-size']);
  if (!inputDirectory || !outputDirectory || !Number.isInteger(batchSize) || batchSize < 1)
    throw new Error(USAGE);

  mkdirSync(outputDirectory, { recursive: true });
  const fileNames = readdirSync(inputDirectory).filter(
    name => INPUT_PATTERN.test(name) && !RESULT_PATTERN.test(name),
  );
  for (const fileName of fileNames) {
    const history = await replayFile(join(inputDirectory, fileName), {
      batchSize,
      restartsAfterBatch: values.restart,
    });
    writeFileSync(
      join(outputDirectory, `${parse(fileName).name}.detected.json`),
      `${JSON.stringify(history, null, 2)}\n`,
    );
    const counts = `${history.visits.length} visits, ${history.trips.length} trips`;
    console.log(`${fileName}: ${history.error ?? counts}`);
  }
}

runReplay().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
