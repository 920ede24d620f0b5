"""Per-user limits over the last 24 hours, on model calls that the quota does not pay for."""

from datetime import timedelta

from sqlalchemy import delete, func, select

from threepot.extensions import db
from threepot.models.base import get_current_time
from threepot.models.usage import UsageEventRow, UsageKind
from threepot.models.users import UserRow

USAGE_WINDOW = timedelta(days=1)


def count_usage_events(locked_user: UserRow, kind: UsageKind) -> int:
    query = select(func.count()).where(
        UsageEventRow.user_id == locked_user.id,
        UsageEventRow.kind == kind,
        UsageEventRow.created_at > get_current_time() - USAGE_WINDOW,
    )
    return db.session.execute(query).scalar_one()


def record_usage_event(locked_user: UserRow, kind: UsageKind) -> None:
    db.session.add(UsageEventRow(user_id=locked_user.id, kind=kind))


def delete_expired_usage_events() -> None:
    cutoff = get_current_time() - USAGE_WINDOW
    db.session.execute(delete(UsageEventRow).where(UsageEventRow.created_at <= cutoff))
    db.session.commit()
