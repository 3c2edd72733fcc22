import { v7 } from 'uuid';

/** Time-ordered UUIDs keep indexes compact and compress better in snapshots than random ones. */
export function createId(): string {
  return v7();
}
