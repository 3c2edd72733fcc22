import { JSONParser, TokenType } from '@streamparser/json';
import { detectHistory } from './detect-history';
import { buildGoogleHistory } from './google-history';
import { addRawSignal, addSegment, createGoogleRecords } from './google-records';
import { ImportError, refuseOnParseError } from './import-error';
import type { HistoryReader } from './types';

const RECORD_PATHS = {
  android: ['$.semanticSegments.*', '$.rawSignals.*'],
  ios: ['$.*'],
};
const TAKEOUT_KEYS = ['timelineObjects', 'locations', 'timelineEdits', 'deviceSettings'];
/** Exports nest seven levels deep. The parser's cost per value grows with the depth. */
const MAXIMUM_DEPTH = 64;

/** Reads Google Timeline's on-device export: an object on Android, an array on iOS. */
export function createGoogleReader(shape: keyof typeof RECORD_PATHS, now: number): HistoryReader {
  const parser = new JSONParser({ paths: RECORD_PATHS[shape], keepStack: false });
  const records = createGoogleRecords();
  let recordCount = 0;
  let hasSegmentsKey = false;
  let depth = 0;
  let previousValue: unknown;

  function checkRootKey(key: unknown): void {
    hasSegmentsKey ||= key === 'semanticSegments';
    if (!hasSegmentsKey && TAKEOUT_KEYS.includes(String(key)))
      throw new ImportError('olderTakeout');
  }

  parser.onToken = ({ token, value }) => {
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth += 1;
    else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth -= 1;
    else if (token === TokenType.COLON && depth === 1) checkRootKey(previousValue);
    if (depth > MAXIMUM_DEPTH) throw new ImportError('unrecognized', `depth=${depth}`);
    previousValue = value;
  };
  parser.onValue = ({ value, stack }) => {
    if (stack[1]?.key === 'rawSignals') {
      addRawSignal(records, value, now);
      recordCount += 1;
    } else if (addSegment(records, value, now)) {
      recordCount += 1;
    }
  };

  return {
    skipped: records.skipped,
    getRecordCount: () => recordCount,
    write: text => refuseOnParseError('malformed', () => parser.write(text)),
    finish(yieldIfDue) {
      if (!parser.isEnded) throw new ImportError('truncated');
      const { visits, activities, pathPoints, rawPositions, skipped } = records;
      if (visits.length + activities.length > 0) return buildGoogleHistory(records, yieldIfDue);

      const points = [pathPoints, rawPositions].find(store => !store.isEmpty());
      if (points !== undefined) return detectHistory(points, yieldIfDue);
      if (skipped.misdatedCount > 0) throw new ImportError('implausibleDates');
      const isEmptyList = shape === 'ios' && skipped.incompleteCount === 0;
      const isExport = hasSegmentsKey || recordCount > 0 || isEmptyList;
      throw new ImportError(isExport ? 'noRecords' : 'unrecognized');
    },
  };
}
