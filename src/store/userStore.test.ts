import { EMPTY_RECORD_LISTS } from './records';
import { INITIAL_USER_STATE, type UserState } from './userState';
import { createUserStore, type UserStore } from './userStore';
import { createPantryItem } from '../../test/factories';

const DEVICE_TIME_MS = 1_000_000;
const rice = createPantryItem('rice', { quantityText: '1 kg' });

function createStoreWithRice(fields: Partial<UserState> = {}) {
  const records = { ...EMPTY_RECORD_LISTS, pantryItems: [rice] };
  return createUserStore(
    { ...INITIAL_USER_STATE, records, ...fields },
    { createId: () => 'id', getDeviceTimeMs: () => DEVICE_TIME_MS },
  );
}

function editRice(store: UserStore) {
  return store.editRecords({ pantryItems: { upserts: [{ ...rice, quantityText: '2 kg' }] } });
}

function getQueuedTimesMs(store: UserStore) {
  return store.getState().syncQueue.pantryItems.map((change) => Date.parse(change.updatedAt));
}

describe('editRecords', () => {
  it('queues a tombstone for a deletion', () => {
    const store = createStoreWithRice();

    store.editRecords({ pantryItems: { deletedIds: [rice.id] } });

    expect(store.getState().syncQueue.pantryItems).toMatchObject([
      { id: rice.id, isDeleted: true },
    ]);
  });

  it('keeps the array identity of other collections', () => {
    const store = createStoreWithRice();
    const { shoppingItems } = store.getState().records;

    editRice(store);

    expect(store.getState().records.shoppingItems).toBe(shoppingItems);
  });
});

describe('updatedAt', () => {
  it('is the device time plus the clock offset', () => {
    const store = createStoreWithRice({ clockOffsetMs: 500 });

    editRice(store);

    expect(getQueuedTimesMs(store)).toEqual([DEVICE_TIME_MS + 500]);
  });

  it('follows the queued version when the clock is frozen', () => {
    const store = createStoreWithRice();
    editRice(store);

    editRice(store);

    expect(getQueuedTimesMs(store)).toEqual([DEVICE_TIME_MS + 1]);
  });

  it('follows the last sync when the clock went back', () => {
    const store = createStoreWithRice({ lastServerTimeMs: 2_000_000 });

    editRice(store);

    expect(getQueuedTimesMs(store)).toEqual([2_000_001]);
  });
});

describe('undo', () => {
  it.each([
    ['an insert', { upserts: [createPantryItem('milk')] }],
    ['an update', { upserts: [{ ...rice, quantityText: '2 kg' }] }],
    ['a deletion', { deletedIds: [rice.id] }],
  ])('reverts %s', (_description, edit) => {
    const store = createStoreWithRice();
    const undo = store.editRecords({ pantryItems: edit });

    undo();

    expect(store.getState().records.pantryItems).toEqual([
      { ...rice, updatedAt: expect.any(String) },
    ]);
  });
});
