import { setTimeout as sleep } from 'node:timers/promises';

import { array, constantFrom, integer, nat, record, tuple, type Arbitrary } from 'fast-check';

import { SimulatedPhone } from './simulatedPhone';
import { addToPantry, deletePantryItems } from '../../src/store/pantry';
import { updateProfile } from '../../src/store/profile';
import { createProfile, createRecipe, createSkippedDish } from '../../test/factories';
import { createTestEmail, requestCredentials } from '../support/testLogins';

const HOUR_MS = 3_600_000;
// Few names, so that the two phones often write the same record or add duplicates.
const NAMES = ['egg', 'eggs', 'rice', 'milk'];

interface Step {
  phoneIndex: 0 | 1;
  action: ActionName;
  name: string;
  value: number;
}

function selectPantryItem(phone: SimulatedPhone, value: number) {
  const { pantryItems } = phone.session.store.getState().records;
  return pantryItems[value % pantryItems.length];
}

function editQuantity(phone: SimulatedPhone, _name: string, value: number) {
  const item = selectPantryItem(phone, value);
  const upserts = item ? [{ ...item, quantityText: `${value} g` }] : [];
  phone.undoLastEdit = phone.session.store.editRecords({ pantryItems: { upserts } });
}

const ACTIONS = {
  addItem(phone, name, value) {
    const entry = { name, quantityText: String(value), isLeftover: false };
    phone.undoLastEdit = addToPantry(phone.session.store, [entry], 'typed').undo;
  },
  editQuantity,
  deleteItem(phone, _name, value) {
    const item = selectPantryItem(phone, value);
    phone.undoLastEdit = deletePantryItems(phone.session.store, item ? [item.id] : []);
  },
  skipDish({ session }, name) {
    const upserts = [createSkippedDish(createRecipe({ title: name }))];
    session.store.editRecords({ skippedDishes: { upserts } });
  },
  unskipDish: ({ session }, name) =>
    session.store.editRecords({ skippedDishes: { deletedIds: [name] } }),
  editProfile: ({ session }, _name, value) =>
    updateProfile(session.store, { servingCount: 1 + (value % 12) }),
  undoEdit: (phone) => phone.undoLastEdit(),
  syncRecords: (phone) => phone.syncRecords(),
  loseRequest: (phone) => phone.syncRecords('lostRequest'),
  loseResponse: (phone) => phone.syncRecords('lostResponse'),
  editDuringSync: (phone, name, value) =>
    Promise.all([phone.syncRecords(), sleep(1).then(() => editQuantity(phone, name, value))]),
  restartApp: (phone) => phone.launchApp(),
  changeClock(phone, _name, value) {
    phone.clockSkewMs = (value - 50) * HOUR_MS;
  },
} satisfies Record<string, (phone: SimulatedPhone, name: string, value: number) => unknown>;

type ActionName = keyof typeof ACTIONS;

export const ACTION_NAMES = Object.keys(ACTIONS) as ActionName[];

interface Scenario {
  clockSkewsMs: [number, number];
  steps: Step[];
}

export function generateScenarios(actionNames: ActionName[]): Arbitrary<Scenario> {
  const clockSkewMs = integer({ min: -48 * HOUR_MS, max: 48 * HOUR_MS });
  const step = record({
    phoneIndex: constantFrom(0, 1),
    action: constantFrom(...actionNames),
    name: constantFrom(...NAMES),
    value: nat(100),
  });
  return record({
    clockSkewsMs: tuple(clockSkewMs, clockSkewMs),
    steps: array(step, { minLength: 20, maxLength: 40 }),
  });
}

export async function startPhone(...parameters: ConstructorParameters<typeof SimulatedPhone>) {
  const phone = new SimulatedPhone(...parameters);
  await phone.launchApp();
  await phone.syncRecords();
  return phone;
}

/** Runs the steps on a new account, then lets each phone upload its edits and pull the other's. */
export async function runScenario({ clockSkewsMs, steps }: Scenario) {
  const credentials = await requestCredentials(createTestEmail('new'));
  const firstPhone = await startPhone(credentials, clockSkewsMs[0]);
  firstPhone.session.store.editRecords({
    profiles: { upserts: [createProfile({ id: credentials.userId })] },
  });
  ACTIONS.addItem(firstPhone, 'flour', 1);
  await firstPhone.syncRecords();
  const phones = [firstPhone, await startPhone(credentials, clockSkewsMs[1])] as const;

  for (const { phoneIndex, action, name, value } of steps) {
    await sleep(2); // Timestamps have millisecond resolution.
    await ACTIONS[action](phones[phoneIndex], name, value);
  }
  for (const phone of [...phones, firstPhone]) await phone.syncRecords();
  return { phones, credentials };
}
