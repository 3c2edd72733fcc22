const MESSAGES = {
  empty: 'The file is empty',
  tooLarge: 'The file exceeds the size limit',
  recordTooLarge: 'A record exceeds the size limit',
  unrecognized: 'The content is neither a Google Timeline export nor GPX',
  olderTakeout: 'Google Takeout files are not supported; export Timeline on the phone instead',
  truncated: 'The file is truncated',
  malformed: 'The file has a syntax error',
  noRecords: 'The export has no complete visit or activity',
  noTimedPoints: 'The file has no track point with a valid time and position',
  implausibleDates: 'The dates in the file are in the future or implausibly old',
  tooShort: 'The track is too short for a visit or a trip',
};

export type RefusalReason = keyof typeof MESSAGES;

/** The file was refused because of its content. */
export class ImportError extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, detail?: string) {
    super(detail === undefined ? MESSAGES[reason] : `${MESSAGES[reason]}: ${detail}`);
    this.name = 'ImportError';
    this.reason = reason;
  }
}

/** Runs one call of a parser library, and refuses the file for `reason` if the parser throws. */
export function refuseOnParseError(reason: RefusalReason, parse: () => void): void {
  try {
    parse();
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError(reason, (error as Error).message);
  }
}
