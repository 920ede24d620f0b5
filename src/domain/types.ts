import type { Language } from '../api/generated';

/** The app's data types are the server's, generated from its OpenAPI file. */
export type {
  Allergen,
  Category,
  CookEvent,
  Credentials,
  DetectedItem,
  Diet,
  DishIllustration,
  Entitlement,
  Generation,
  Language,
  PantryItem,
  PantrySource,
  Plan,
  Profile,
  Recipe,
  RecipeIngredient,
  ReportReason,
  SavedRecipe,
  ShoppingItem,
  SkippedDish,
  Slot,
  Store,
} from '../api/generated';

/** A record as the app edits it. The store adds the sync fields. */
export type Draft<SyncedRecord> = Omit<SyncedRecord, 'updatedAt' | 'isDeleted'>;

/** An edit to one collection. */
export interface CollectionEdit<SyncedRecord> {
  upserts?: Draft<SyncedRecord>[];
  deletedIds?: string[];
}

/** What a rule needs in order to create records without I/O of its own. */
export interface EditContext {
  language: Language;
  /** The current time as an ISO 8601 string, corrected to the server's clock. */
  now: string;
  createId: () => string;
}
