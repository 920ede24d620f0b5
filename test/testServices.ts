import { randomUUID } from 'node:crypto';

import { createProfile } from './factories';
import { FakeBilling } from './fakes/billing';
import { FakeLifecycle } from './fakes/lifecycle';
import { FakeLiveUpdates } from './fakes/liveUpdates';
import { FakeNetwork } from './fakes/network';
import { FakePhotos } from './fakes/photos';
import { FakeServer } from './fakes/server';
import { FakeSpeech } from './fakes/speech';
import { FakeStorage } from './fakes/storage';
import type { Entitlement, Generation, Recipe } from '../src/domain/types';
import type { DeviceLocale, Services } from '../src/services/services';
import type { RecordLists } from '../src/store/records';

/** What the server holds at the start. By default: a completed Setup and three free generations. */
export interface AccountData extends Partial<RecordLists> {
  entitlement?: Partial<Entitlement>;
  generations?: Generation[];
  /** Saved recipes that belong to none of `generations`. */
  recipes?: Recipe[];
}

function createServer({
  entitlement = {},
  generations = [],
  recipes = [],
  ...records
}: AccountData) {
  const server = new FakeServer();
  server.putRecords({ profiles: [createProfile()], ...records });
  generations.forEach((generation) => server.addGeneration(generation));
  server.recipes.push(...recipes);
  server.updateEntitlement(entitlement);
  return server;
}

export function createTestServices(accountData: AccountData = {}) {
  const server = createServer(accountData);
  const services = {
    httpConfig: { adapter: server.adapter },
    network: new FakeNetwork(),
    storage: new FakeStorage(),
    createId: () => randomUUID(),
    getDeviceTimeMs: () => Date.now(),
    billing: new FakeBilling(),
    keepAwake: { activate: jest.fn(async () => {}), deactivate: jest.fn(async () => {}) },
    lifecycle: new FakeLifecycle(),
    links: {
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
      openUrl: jest.fn(async (_url: string) => {}),
      openSettings: jest.fn(async () => {}),
    },
    liveUpdates: new FakeLiveUpdates(),
    photos: new FakePhotos(),
    secureStorage: new FakeStorage(),
    speech: new FakeSpeech(),
    getLocales: (): DeviceLocale[] => [{ languageTag: 'en-ZA', regionCode: 'ZA' }],
  } satisfies Services;
  return { ...services, server };
}

export type TestServices = ReturnType<typeof createTestServices>;
