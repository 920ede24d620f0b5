"""Applies a device's changes. The last write wins, and no query runs per record."""

import math
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from threepot.extensions import db
from threepot.models.base import get_current_time
from threepot.models.records import SyncedRow
from threepot.models.users import UserRow
from threepot.schemas.base import normalize_timestamp
from threepot.schemas.records import SyncedRecord
from threepot.schemas.sync import RecordChanges, Rejection, RejectionReason
from threepot.services.revisions import allocate_revision, commit_and_notify, lock_user
from threepot.services.sync_collections import COLLECTIONS, Collection, RecordKey


def push_changes(user_id: UUID, changes: RecordChanges) -> list[Rejection]:
    """Store `changes` in one transaction, except for those that the result lists."""
    collections = [collection for collection in COLLECTIONS if getattr(changes, collection.name)]
    if not collections:
        return []
    user = lock_user(user_id)
    initial_revision = user.revision
    # Read under the lock, so that no earlier write carries a later time.
    now = normalize_timestamp(get_current_time())
    all_rejections = []
    for collection in collections:
        records = normalize_changes(collection, getattr(changes, collection.name), now)
        winners, rejections = resolve_changes(user_id, collection, records)
        store_records(user, collection, winners)
        all_rejections += rejections
    if user.revision > initial_revision:
        commit_and_notify(user)
    else:
        # A notification would make the sender sync, and be rejected, again.
        db.session.commit()
    return all_rejections


def normalize_changes(
    collection: Collection, records: list[SyncedRecord], now: datetime
) -> list[SyncedRecord]:
    """Return each key's latest change, clamped to `now`. Deletions come first and free capacity."""
    latest_by_key = {
        collection.get_key(record): record
        for record in sorted(records, key=lambda record: record.updated_at)
    }
    return [
        record.model_copy(update={"updated_at": min(record.updated_at, now)})
        for record in sorted(latest_by_key.values(), key=lambda record: not record.is_deleted)
    ]


def resolve_changes(
    user_id: UUID, collection: Collection, records: list[SyncedRecord]
) -> tuple[list[SyncedRecord], list[Rejection]]:
    """Return the winning version of each acknowledged record, and a rejection for each other."""
    stored_rows = load_stored_rows(user_id, collection, records)
    invalid_keys = find_invalid_reference_keys(user_id, collection, records)
    capacity = get_remaining_capacity(user_id, collection)
    winners, rejections = [], []
    for record in records:
        key = collection.get_key(record)
        stored_row = stored_rows.get(key)
        live_count_delta = is_live(record) - is_live(stored_row)
        if key in invalid_keys:
            rejections.append(Rejection(id=str(key), reason=RejectionReason.INVALID_REFERENCE))
        elif stored_row and stored_row.updated_at > record.updated_at:
            # Stored again, because the sender's cursor may be past the row's current revision.
            winners.append(type(record).model_validate(stored_row))
        elif live_count_delta > 0 and capacity <= 0:
            rejections.append(Rejection(id=str(key), reason=RejectionReason.LIMIT_REACHED))
        else:
            capacity -= live_count_delta
            winners.append(record)
    return winners, rejections


def is_live(record: SyncedRecord | SyncedRow | None) -> bool:
    return record is not None and not record.is_deleted


def load_stored_rows(
    user_id: UUID, collection: Collection, records: list[SyncedRecord]
) -> dict[RecordKey, SyncedRow]:
    key_column = collection.row_class.__table__.columns[collection.key_name]
    keys = [collection.get_key(record) for record in records]
    query = select(collection.row_class).filter_by(user_id=user_id).where(key_column.in_(keys))
    return {collection.get_key(row): row for row in db.session.scalars(query)}


def find_invalid_reference_keys(
    user_id: UUID, collection: Collection, records: list[SyncedRecord]
) -> set[RecordKey]:
    reference = collection.reference
    if reference is None:
        return set()
    id_by_key = {
        collection.get_key(record): getattr(record, reference.field_name) for record in records
    }
    query = select(reference.id_column).where(
        reference.owner_column == user_id, reference.id_column.in_(id_by_key.values())
    )
    owned_ids = set(db.session.scalars(query))
    return {key for key, referenced_id in id_by_key.items() if referenced_id not in owned_ids}


def get_remaining_capacity(user_id: UUID, collection: Collection) -> float:
    if collection.max_live_count is None:
        return math.inf
    row_class = collection.row_class
    query = select(func.count()).where(row_class.user_id == user_id, ~row_class.is_deleted)
    return collection.max_live_count - db.session.scalars(query).one()


def store_records(
    locked_user: UserRow, collection: Collection, records: list[SyncedRecord]
) -> None:
    """Insert or replace `records`, each with its own new revision."""
    if not records:
        return
    statement = insert(collection.row_class)
    upsert = statement.on_conflict_do_update(
        index_elements=["user_id", collection.key_name], set_=statement.excluded
    )
    rows = [
        dict(
            record.model_dump(by_alias=False),
            user_id=locked_user.id,
            revision=allocate_revision(locked_user),
        )
        for record in records
    ]
    # Without render_nulls, rows that differ in their null columns take separate statements.
    db.session.execute(upsert.execution_options(render_nulls=True), rows)
