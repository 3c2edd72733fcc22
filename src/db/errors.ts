/** Drizzle's own message quotes the parameters, which hold user text; SQLite's is its cause. */
function getSqliteMessage(error: unknown): string {
  if (!(error instanceof Error)) return '';
  return error.cause === undefined ? error.message : getSqliteMessage(error.cause);
}

export function isConstraintError(error: unknown): boolean {
  return getSqliteMessage(error).includes('constraint failed');
}

export function isCorruptDatabaseError(error: unknown): boolean {
  return /malformed|not a database/.test(getSqliteMessage(error));
}
