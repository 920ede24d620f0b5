"""The periodic jobs. Each is idempotent, and no request waits for one."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from threepot.services.daily_limits import delete_expired_usage_events
from threepot.services.generations import delete_stale_generations
from threepot.services.sessions import delete_expired_sessions
from threepot.services.sign_in_codes import delete_expired_codes
from threepot.services.subscriptions import refresh_due_subscriptions


@dataclass(frozen=True)
class Job:
    function: Callable[[], None]
    interval: timedelta

    @property
    def name(self) -> str:
        return self.function.__name__


JOBS = [
    Job(refresh_due_subscriptions, timedelta(minutes=15)),
    Job(delete_expired_codes, timedelta(hours=1)),
    Job(delete_expired_sessions, timedelta(hours=1)),
    Job(delete_expired_usage_events, timedelta(hours=1)),
    Job(delete_stale_generations, timedelta(hours=1)),
]
