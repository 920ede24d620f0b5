import { UserStorage } from './userStorage';
import { TEST_CREDENTIALS } from '../../test/factories';
import { FakeStorage } from '../../test/fakes/storage';
// What released phones hold. Never edit it: a new format gets a new fixture.
import storageVersion1 from '../../test/fixtures/storageVersion1.json';

const { [`threepot/${TEST_CREDENTIALS.userId}/state`]: storedState, ...storedRecipes } =
  storageVersion1;

function readVersion1State() {
  const storage = new FakeStorage();
  for (const [key, value] of Object.entries(storageVersion1)) {
    storage.values.set(key, JSON.stringify(value));
  }
  return new UserStorage(storage, TEST_CREDENTIALS.userId).readState();
}

it('reads the whole state of storage version 1', async () => {
  expect(await readVersion1State()).toMatchObject(storedState.state);
});

it('reads every recipe of storage version 1', async () => {
  const state = await readVersion1State();

  expect(Object.values(state?.recipesById ?? {})).toMatchObject(Object.values(storedRecipes));
});
