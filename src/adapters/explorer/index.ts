import Config from 'react-native-config';
import type { ExplorerDependencies } from '@/lib/interfaces/explorer';
import { createScoreTableSource } from './score-table-source';

export function createExplorerAdapters(): ExplorerDependencies {
  const url = Config.SCORE_TABLE_URL;
  return { scoreTableSource: url ? createScoreTableSource(url) : null };
}
