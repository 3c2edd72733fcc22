import { createScoreTableSource } from '@/adapters/explorer/score-table-source';
import scoreTableUrl from '../../../test/fixtures/score-table.json?url';
import type { PreviewSetup } from './setup';

export async function setUpExplorer({ phone }: PreviewSetup): Promise<void> {
  phone.scoreTableSource = createScoreTableSource(scoreTableUrl);
}
