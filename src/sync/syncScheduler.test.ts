import { startSyncScheduler } from './syncScheduler';
import { createPantryItem } from '../../test/factories';
import { createNetworkError } from '../../test/fakes/httpServer';
import type { TestServices } from '../../test/testServices';
import { createSyncedSession, getPantryNames, putPantryItem } from '../../test/testSession';

const MINUTE_MS = 60_000;

async function startScheduler() {
  const { session, server, services } = await createSyncedSession();
  const stopScheduler = startSyncScheduler(session, services);
  await jest.advanceTimersByTimeAsync(0);
  const initialCount = server.getRequestBodies('PUT /sync').length;
  const countRequests = () => server.getRequestBodies('PUT /sync').length - initialCount;
  return { session, server, services, stopScheduler, countRequests };
}

it.each<[string, (services: TestServices) => void]>([
  ['foreground', ({ lifecycle }) => lifecycle.setForeground(true)],
  ['reconnect', ({ network }) => network.setConnected(true)],
  ['socket connect', ({ liveUpdates }) => liveUpdates.listener?.onConnect()],
  [
    'records_changed',
    ({ liveUpdates, server }) => liveUpdates.listener?.onRecordsChanged(server.revision),
  ],
])('pulls on %s', async (_trigger, emitTrigger) => {
  const { session, server, services } = await startScheduler();
  server.putRecords({ pantryItems: [createPantryItem('rice')] });

  emitTrigger(services);
  await jest.advanceTimersByTimeAsync(0);

  expect(getPantryNames(session)).toEqual(['rice']);
});

it('ignores records_changed for a known revision', async () => {
  const { server, services, countRequests } = await startScheduler();

  services.liveUpdates.listener?.onRecordsChanged(server.revision);
  await jest.advanceTimersByTimeAsync(0);

  expect(countRequests()).toBe(0);
});

it('sends exactly one request for one edit', async () => {
  const { session, countRequests } = await startScheduler();

  putPantryItem(session, createPantryItem('rice'));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(countRequests()).toBe(1);
});

it('doubles the retry delay after each failure', async () => {
  const { session, server, countRequests } = await startScheduler();
  server.failRequests('PUT /sync', createNetworkError());

  putPantryItem(session, createPantryItem('rice'));
  await jest.advanceTimersByTimeAsync(2_000 + 4_000 + 8_000 + 16_000);

  expect(countRequests()).toBe(5);
});

it('does not retry in the background', async () => {
  const { session, server, services, countRequests } = await startScheduler();
  server.failRequests('PUT /sync', createNetworkError());
  putPantryItem(session, createPantryItem('rice'));

  services.lifecycle.setForeground(false);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(countRequests()).toBe(1);
});

it('closes the socket in the background', async () => {
  const { services } = await startScheduler();

  services.lifecycle.setForeground(false);

  expect(services.liveUpdates.listener).toBeNull();
});

it('sends nothing after it is stopped', async () => {
  const { session, stopScheduler, countRequests } = await startScheduler();
  stopScheduler();

  putPantryItem(session, createPantryItem('rice'));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(countRequests()).toBe(0);
});
