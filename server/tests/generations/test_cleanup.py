from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from tests.generations.client import post_generation, raise_model_error
from threepot.extensions import db
from threepot.models.generations import GenerationRow
from threepot.models.usage import UsageEventRow
from threepot.services.daily_limits import delete_expired_usage_events
from threepot.services.generations import delete_stale_generations


@pytest.fixture(autouse=True)
def create_generation_per_status(account, recipe_generator, start_blocked_generation):
    post_generation(account)
    recipe_generator.on_generate = raise_model_error
    post_generation(account)
    start_blocked_generation(account)


@pytest.mark.parametrize(
    ("age_hours", "expected_statuses"),
    [(23, ["failed", "pending", "succeeded"]), (24, ["succeeded"])],
)
def test_unsuccessful_generations_are_deleted_after_24_hours(app, age_hours, expected_statuses):
    with app.app_context(), time_machine.travel(timedelta(hours=age_hours)):
        delete_stale_generations()

        assert sorted(db.session.scalars(select(GenerationRow.status))) == expected_statuses


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 1), (24, 0)])
def test_usage_events_are_deleted_after_24_hours(app, age_hours, expected_count):
    with app.app_context(), time_machine.travel(timedelta(hours=age_hours)):
        delete_expired_usage_events()

        assert db.session.scalar(select(func.count(UsageEventRow.id))) == expected_count
