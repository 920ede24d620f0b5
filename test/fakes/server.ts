import type { GenerationRequest, SyncRequest, SyncResponse } from '../../src/api/generated';
import type { Entitlement, Generation, Recipe } from '../../src/domain/types';
import {
  createRecordLists,
  EMPTY_RECORD_LISTS,
  getRecordId,
  indexRecordsById,
  upsertRecords,
  type Collection,
  type RecordLists,
  type RecordTypes,
} from '../../src/store/records';
import { createEntitlement, createGeneration, TEST_CREDENTIALS } from '../factories';
import { createResponseError, FakeHttpServer } from './httpServer';

/** One user's account in memory. The end-to-end tests cover the same app code on the real server. */
export class FakeServer extends FakeHttpServer {
  entitlement = createEntitlement();
  revision = 0;
  /** The recipes that a saved record can refer to. */
  readonly recipes: Recipe[] = [];
  private readonly generations: Generation[] = [];
  private records = EMPTY_RECORD_LISTS;
  private readonly revisions = new Map<object, number>();

  constructor() {
    super();
    this.setHandler('POST /auth/code', () => undefined);
    this.setHandler('POST /auth/verify', () => TEST_CREDENTIALS);
    this.setHandler('DELETE /auth/session', () => undefined);
    this.setHandler('DELETE /account', () => undefined);
    this.setHandler('GET /entitlement', () => this.entitlement);
    this.setHandler('POST /generations', (body) => this.handleGeneration(body));
    this.setHandler('PUT /sync', (body) => this.handleSync(body));
  }

  getRecords<C extends Collection>(collection: C): RecordTypes[C][] {
    return this.records[collection].filter((record) => !record.isDeleted);
  }

  /** Applies changes by last write wins, as if another phone had synced them. */
  putRecords(changes: Partial<RecordLists>) {
    const allChanges: RecordLists = { ...EMPTY_RECORD_LISTS, ...changes };
    this.records = createRecordLists((collection) => {
      const storedById = indexRecordsById(this.records[collection]);
      const winners = allChanges[collection].map((change) => {
        const stored = storedById.get(getRecordId(change));
        return stored && stored.updatedAt > change.updatedAt ? stored : change;
      });
      winners.forEach((record) => this.revisions.set(record, ++this.revision));
      return upsertRecords(this.records[collection], winners);
    });
  }

  addGeneration(generation: Generation) {
    this.generations.push(generation);
    this.recipes.push(...generation.recipes);
    this.revisions.set(generation, ++this.revision);
  }

  updateEntitlement(fields: Partial<Entitlement>) {
    this.entitlement = { ...this.entitlement, ...fields, revision: ++this.revision };
    return this.entitlement;
  }

  /** Answers as a server whose pantry is full. Returns a function that restores the handler. */
  rejectPantryChanges() {
    return this.setHandler('PUT /sync', ({ sinceRevision, changes }: SyncRequest) => ({
      ...this.handleSync({ sinceRevision, changes: { ...changes, pantryItems: [] } }),
      rejections: changes.pantryItems?.map(({ id }) => ({ id, reason: 'limit_reached' })),
    }));
  }

  private handleGeneration({ id, pantry }: GenerationRequest) {
    let generation = this.generations.find((stored) => stored.id === id);
    if (!generation) {
      if (this.entitlement.remainingCount === 0) throw createResponseError(402, 'quota_exhausted');
      generation = createGeneration({ id, pantryItemCount: pantry.length });
      this.addGeneration(generation);
      this.updateEntitlement({ remainingCount: this.entitlement.remainingCount - 1 });
    }
    return { ...generation, entitlement: this.entitlement };
  }

  private handleSync({ sinceRevision, changes }: SyncRequest): SyncResponse {
    this.putRecords(changes);
    const isNew = (item: object) => (this.revisions.get(item) ?? 0) > sinceRevision;
    const pulledChanges = createRecordLists((collection) => this.records[collection].filter(isNew));
    const savedRecipesById = indexRecordsById(pulledChanges.savedRecipes);
    return {
      revision: this.revision,
      hasMore: false,
      serverTime: new Date().toISOString(),
      changes: pulledChanges,
      generations: this.generations.filter(isNew),
      recipes: this.recipes.filter((recipe) => savedRecipesById.has(recipe.id)),
      rejections: [],
      entitlement: this.entitlement,
    };
  }
}
