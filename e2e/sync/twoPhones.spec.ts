import { expect, test } from '@playwright/test';
import { assert, asyncProperty } from 'fast-check';

import { ACTION_NAMES, generateScenarios, runScenario, startPhone } from './scenario';
import type { SimulatedPhone } from './simulatedPhone';
import { flattenRecordLists, getRecordId, indexRecordsById } from '../../src/store/records';

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 15);
const RUN_OPTIONS = { seed: 20270109, numRuns: SEQUENCE_COUNT, endOnFailure: true };
// Between a clock change and the next sync, a phone cannot know the true time.
const STEADY_CLOCK_ACTIONS = ACTION_NAMES.filter((name) => name !== 'changeClock');
// A write made in the same millisecond as a sync or an earlier write is stamped after it.
const MAX_STAMP_LEAD_MS = 2;

test.describe.configure({ timeout: SEQUENCE_COUNT * 20_000 });

function getRecordsById(phone: SimulatedPhone) {
  return indexRecordsById(flattenRecordLists(phone.session.store.getState().records));
}

test('both phones converge on the records of the server', async () => {
  const property = asyncProperty(generateScenarios(ACTION_NAMES), async (scenario) => {
    const { phones, credentials } = await runScenario(scenario);

    const serverRecords = getRecordsById(await startPhone(credentials));
    expect(phones.map(getRecordsById)).toEqual([serverRecords, serverRecords]);
  });
  await assert(property, RUN_OPTIONS);
});

test('each record ends as the write with the latest updatedAt', async () => {
  const property = asyncProperty(generateScenarios(STEADY_CLOCK_ACTIONS), async (scenario) => {
    const { phones } = await runScenario(scenario);

    const writes = phones.flatMap((phone) => phone.writes.map(({ record }) => record));
    for (const id of new Set(writes.map(getRecordId))) {
      const versions = writes.filter((write) => getRecordId(write) === id);
      const expectedValues = versions
        .filter((version) => versions.every((other) => other.updatedAt <= version.updatedAt))
        .map((version) => (version.isDeleted ? undefined : version));
      expect(expectedValues).toContainEqual(getRecordsById(phones[0]).get(id));
    }
  });
  await assert(property, RUN_OPTIONS);
});

test('updatedAt is the true time within one round trip, whatever the clock skew', async () => {
  const property = asyncProperty(generateScenarios(STEADY_CLOCK_ACTIONS), async (scenario) => {
    const { phones } = await runScenario(scenario);

    for (const { writes, maxSyncDurationMs } of phones) {
      for (const { record, trueTimeMs } of writes) {
        const errorMs = Math.abs(Date.parse(record.updatedAt) - trueTimeMs);
        expect(errorMs).toBeLessThanOrEqual(maxSyncDurationMs + MAX_STAMP_LEAD_MS);
      }
    }
  });
  await assert(property, RUN_OPTIONS);
});
