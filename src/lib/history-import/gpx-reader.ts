import { SaxesParser } from 'saxes';
import { isValidCoordinate } from '@/lib/geo/coordinate';
import { detectHistory } from './detect-history';
import { ImportError, refuseOnParseError } from './import-error';
import { isImportableTime } from './limits';
import { parseDecimal, parseTimestamp } from './parse-values';
import { createPointStore } from './point-store';
import { createSkippedCounts, type HistoryReader } from './types';

interface PointElement {
  lat?: string;
  lon?: string;
  time?: string;
  speed?: string;
}

/** Reads the track points of GPX 1.0 and 1.1, by local element names. */
export function createGpxReader(now: number): HistoryReader {
  const parser = new SaxesParser();
  const points = createPointStore();
  const skipped = createSkippedCounts();
  const openNames: string[] = [];
  let hasRoot = false;
  let recordCount = 0;
  let segmentIndex = 0;
  let element: PointElement | null = null;
  let content = '';

  function addPoint({ lat, lon, time, speed }: PointElement): void {
    const coordinate = { lat: parseDecimal(lat), lon: parseDecimal(lon) };
    const ts = parseTimestamp(time ?? '')?.time;
    if (!time?.trim()) skipped.untimedCount += 1;
    else if (ts === undefined || !isValidCoordinate(coordinate)) skipped.incompleteCount += 1;
    else if (!isImportableTime(ts, now)) skipped.misdatedCount += 1;
    else points.addPoint(coordinate, ts, parseDecimal(speed), segmentIndex);
  }

  parser.on('error', error => {
    throw hasRoot ? error : new ImportError('unrecognized');
  });
  parser.on('opentag', ({ name: qualifiedName, attributes }) => {
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    if (!hasRoot && name !== 'gpx') throw new ImportError('unrecognized');
    hasRoot = true;
    openNames.push(name);
    content = '';
    if (name === 'trkseg') segmentIndex += 1;
    if (name === 'trkpt') element = { lat: attributes.lat, lon: attributes.lon };
    if (name === 'wpt' || name === 'rtept') skipped.plannedCount += 1;
    if (name === 'trkpt' || name === 'wpt' || name === 'rtept') recordCount += 1;
  });
  parser.on('text', text => (content += text));
  parser.on('cdata', text => (content += text));
  parser.on('closetag', () => {
    const name = openNames.pop();
    if (element === null) return;
    // GPX 1.1 has speed only inside vendor extensions, where a `time` may mean anything.
    if (name === 'speed') element.speed = content;
    if (name === 'time' && openNames[openNames.length - 1] === 'trkpt') element.time = content;
    if (name === 'trkpt') {
      addPoint(element);
      element = null;
    }
  });

  return {
    skipped,
    getRecordCount: () => recordCount,
    write: text => refuseOnParseError('malformed', () => parser.write(text)),
    finish(yieldIfDue) {
      if (!hasRoot) throw new ImportError('truncated');
      refuseOnParseError('truncated', () => parser.close());
      if (points.isEmpty())
        throw new ImportError(skipped.misdatedCount > 0 ? 'implausibleDates' : 'noTimedPoints');
      return detectHistory(points, yieldIfDue);
    },
  };
}
