/** @jest-environment node */
import { createScoreTableSource } from '@/adapters/explorer/score-table-source';
import { findPercentile } from '@/lib/explorer/score';
import { DAY_MS } from '@/lib/time/durations';
import { loadScoreTable, refreshScoreTable } from '@/services/explorer/score-table';
import table from '../fixtures/score-table.json';
import { startHttpServer } from '../support/http-server';
import { createTestPhone, openTestDatabase } from '../support/phone';

/** A phone that has downloaded the fixture `dayCount` days ago. */
async function createPhoneWithTable(dayCount) {
  const phone = await createTestPhone();
  const database = await openTestDatabase(phone);
  async function refreshFrom(handleRequest, timeoutMs = 30_000) {
    const server = await startHttpServer(handleRequest);
    const scoreTableSource = createScoreTableSource(`${server.url}/table.json`, timeoutMs);
    await Promise.allSettled([refreshScoreTable(database, { ...phone, scoreTableSource })]);
    server.close();
    return server.requests;
  }
  await refreshFrom(replyWith(JSON.stringify(table)));
  phone.clock.advance(dayCount * DAY_MS);
  return { phone, refreshFrom };
}

const replyWith =
  (body, status = 200) =>
  (_, response) =>
    response.writeHead(status).end(body);

it('makes no request within a week of the last download', async () => {
  const { refreshFrom } = await createPhoneWithTable(6);

  expect(await refreshFrom(replyWith('[[0, 1]]'))).toEqual([]);
});

it('replaces the table after a week', async () => {
  const { phone, refreshFrom } = await createPhoneWithTable(7);

  await refreshFrom(replyWith('[[0, 1]]'));

  expect(await loadScoreTable(phone)).toEqual([[0, 1]]);
});

it('sends nothing about the user', async () => {
  const { refreshFrom } = await createPhoneWithTable(7);

  const [{ url, headers }] = await refreshFrom(replyWith('[[0, 1]]'));

  expect([url.pathname + url.search, headers.cookie, headers['content-length']]).toEqual([
    '/table.json',
    undefined,
    undefined,
  ]);
});

it.each([
  ['is slow', () => {}, 50],
  ['refuses', replyWith('', 403), undefined],
  ['sends HTML', replyWith('<html>'), undefined],
  ['sends an empty table', replyWith('[]'), undefined],
  ['sends percentiles that fall', replyWith('[[0, 50], [100, 10]]'), undefined],
])('keeps the last copy when the server %s', async (_, handleRequest, timeoutMs) => {
  const { phone, refreshFrom } = await createPhoneWithTable(8);

  await refreshFrom(handleRequest, timeoutMs);

  expect(await loadScoreTable(phone)).toEqual(table);
});

it('uses the highest entry that the score has reached', () => {
  expect([350, 351, 699, 99_999].map(score => findPercentile(table, score))).toEqual([
    0, 5, 5, 99.9,
  ]);
});
