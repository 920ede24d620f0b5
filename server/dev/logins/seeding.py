"""The initial data of a stocked test login."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import update

from dev.logins.modes import LoginMode
from threepot.extensions import db
from threepot.models.base import get_current_time
from threepot.models.subscriptions import SubscriptionRow
from threepot.schemas.entitlement import Plan, Store
from threepot.schemas.locale import Language
from threepot.schemas.pantry import PantryEntry
from threepot.schemas.preferences import Diet
from threepot.schemas.records import PantryItem, PantrySource, Profile
from threepot.schemas.sync import RecordChanges
from threepot.services.entitlement import PERIOD_LIMITS
from threepot.services.purchases import verify_purchase
from threepot.services.revisions import allocate_revision, lock_user
from threepot.services.sync_push import push_changes

STOCKED_PANTRY = [
    PantryEntry(name="Cooked rice", quantity_text="about 2 cups", is_leftover=True),
    PantryEntry(name="Chicken", quantity_text="500 g"),
    PantryEntry(name="Onions", quantity_text="3"),
    PantryEntry(name="Tomatoes", quantity_text="4 + 1 tin"),
    PantryEntry(name="Eggs", quantity_text="6"),
    PantryEntry(name="Spinach"),
    PantryEntry(name="Potatoes", quantity_text="5"),
    PantryEntry(name="Cheese", quantity_text="200 g"),
    PantryEntry(name="Rice", quantity_text="2 kg"),
    PantryEntry(name="Pasta", quantity_text="500 g"),
    PantryEntry(name="Baked beans", quantity_text="1 tin"),
    PantryEntry(name="Soy sauce"),
]
STALE_PANTRY = [
    PantryEntry(name="Bean stew", quantity_text="1 bowl", is_leftover=True),
    *STOCKED_PANTRY,
]


def seed_account(user_id: UUID, mode: LoginMode) -> None:
    """Seed an account that has no data yet, and leave any other as it is."""
    if lock_user(user_id).revision > 0:
        return
    changes = RecordChanges(profiles=[create_profile(user_id)], pantry_items=create_pantry(mode))
    push_changes(user_id, changes)
    if mode.plan is not Plan.FREE:
        purchase_plan(user_id, mode.plan)
    if mode.is_quota_exhausted:
        exhaust_quota(user_id, mode.plan)


def purchase_plan(user_id: UUID, plan: Plan) -> None:
    epoch_milliseconds = int(get_current_time().timestamp() * 1000)
    verify_purchase(user_id, Store.APP_STORE, f"fake.{plan}.{user_id}.{epoch_milliseconds}")


def exhaust_quota(user_id: UUID, plan: Plan) -> None:
    user = lock_user(user_id)
    user.free_used = PERIOD_LIMITS[Plan.FREE]
    db.session.execute(
        update(SubscriptionRow).filter_by(user_id=user_id).values(period_used=PERIOD_LIMITS[plan])
    )
    allocate_revision(user)
    db.session.commit()


def create_profile(user_id: UUID) -> Profile:
    return Profile(
        id=user_id,
        country="ZA",
        currency="ZAR",
        language=Language.ENGLISH,
        speech_rate=1,
        diet=Diet.NONE,
        allergens=[],
        serving_count=2,
        has_ai_consent=True,
        updated_at=get_current_time(),
        is_deleted=False,
    )


def create_pantry(mode: LoginMode) -> list[PantryItem]:
    entries, age_days = (STALE_PANTRY, 5) if mode.has_stale_leftovers else (STOCKED_PANTRY, 1)
    # A minute apart, so that the Kitchen's newest-first order is the order of `entries`.
    return [
        create_pantry_item(entry, get_current_time() - timedelta(days=age_days, minutes=index))
        for index, entry in enumerate(entries)
    ]


def create_pantry_item(entry: PantryEntry, added_at: datetime) -> PantryItem:
    return PantryItem(
        id=uuid4(),
        name=entry.name,
        english_name=entry.name.lower(),
        quantity_text=entry.quantity_text,
        is_leftover=entry.is_leftover,
        source=PantrySource.TYPED,
        added_at=added_at,
        freshness_confirmed_at=None,
        updated_at=added_at,
        is_deleted=False,
    )
