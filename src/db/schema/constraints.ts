import { type Column, type SQL, sql } from 'drizzle-orm';

// A CHECK constraint cannot have bound parameters. These helpers take schema constants only.

export function isOneOf(column: Column, values: readonly string[]): SQL {
  return sql`${column} in (${sql.raw(values.map(value => `'${value}'`).join(', '))})`;
}

export function isBetween(value: Column | SQL, minimum: number, maximum: number): SQL {
  return sql`${value} between ${sql.raw(`${minimum} and ${maximum}`)}`;
}

export function hasLengthBetween(column: Column, minimum: number, maximum: number): SQL {
  return isBetween(sql`length(${column})`, minimum, maximum);
}
