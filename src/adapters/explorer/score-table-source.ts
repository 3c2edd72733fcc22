import axios from 'axios';
import type { ScoreTableSource } from '@/lib/interfaces/explorer';
import { SECOND_MS } from '@/lib/time/durations';

/** The request is the same for every user: it has no parameters and sends no cookies. */
export function createScoreTableSource(url: string, timeoutMs = 10 * SECOND_MS): ScoreTableSource {
  return {
    downloadTable: async () =>
      (await axios.get<unknown>(url, { timeout: timeoutMs, withCredentials: false })).data,
  };
}
