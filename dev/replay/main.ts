import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, parse, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import initSqlJs from 'sql.js';
import { openDatabase } from '@/db/open-database';
import { createFakeDependencies } from '../fakes/dependencies';
import { parseTrace } from './parse-trace';
import { type DetectedHistory, readHistory } from './read-history';
import { type ReplayOptions, replayTrace } from './replay-trace';

const USAGE =
  'Usage: npm run replay -- INPUT_DIRECTORY OUTPUT_DIRECTORY [--batch-size N] [--restart]';

async function replayFile(path: string, options: ReplayOptions): Promise<DetectedHistory> {
  const connection = new (await initSqlJs()).Database();
  const dependencies = createFakeDependencies({
    connection,
    time: 0,
    timeZone: 'UTC',
    position: { lat: 0, lon: 0 },
  });
  try {
    await replayTrace(dependencies, parseTrace(readFileSync(path, 'utf8')), options);
    return await readHistory(await openDatabase(await dependencies.openSqlDriver()));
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
  for (const fileName of readdirSync(inputDirectory).filter(name => name.endsWith('.csv'))) {
    const history = await replayFile(join(inputDirectory, fileName), {
      batchSize,
      restartsAfterBatch: values.restart,
    });
    writeFileSync(
      join(outputDirectory, `${parse(fileName).name}.detected.json`),
      `${JSON.stringify(history, null, 2)}\n`,
    );
    console.log(`${fileName}: ${history.visits.length} visits, ${history.trips.length} trips`);
  }
}

runReplay().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
