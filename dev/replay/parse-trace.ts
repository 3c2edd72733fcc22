import { parse } from 'csv-parse/browser/esm/sync';
import type { Sample } from '@/lib/detection/types';

const COLUMNS = ['timestamp', 'latitude', 'longitude', 'accuracy_m', 'speed_mps', 'event'] as const;

/** Reads a CSV trace in file order. Implausible values are left for the recorder to judge. */
export function parseTrace(csv: string): Sample[] {
  const rows = parse<Record<(typeof COLUMNS)[number], string>>(csv, {
    bom: true,
    trim: true,
    skip_empty_lines: true,
    columns: checkHeader,
  });
  return rows.map(row => ({
    ts: Date.parse(row.timestamp),
    lat: parseFloat(row.latitude),
    lon: parseFloat(row.longitude),
    accuracyM: row.accuracy_m === '' ? null : Number(row.accuracy_m),
    speedMps: row.speed_mps === '' ? null : Number(row.speed_mps),
    event: row.event === 'stationary' || row.event === 'moving' ? row.event : null,
  }));
}

function checkHeader(header: string[]): string[] {
  const missingColumns = COLUMNS.filter(column => !header.includes(column));
  if (missingColumns.length > 0)
    throw new Error(`The trace header lacks the columns: ${missingColumns.join(', ')}`);
  return header;
}
