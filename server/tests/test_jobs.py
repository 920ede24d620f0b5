import ssl
from datetime import timedelta

import pytest
from apscheduler.schedulers.blocking import BlockingScheduler

from threepot.jobs.definitions import JOBS
from threepot.jobs.schedule import schedule_jobs
from threepot.jobs.task_queue import create_celery, register_tasks


@pytest.fixture
def celery():
    return create_celery("memory://")


@pytest.mark.parametrize("job_name", [job.name for job in JOBS])
def test_task_runs_job_in_application_context(app, celery, job_name):
    register_tasks(celery, app)

    assert celery.tasks[job_name].apply(throw=True).successful()


def test_scheduler_has_interval_of_every_job(celery):
    scheduler = BlockingScheduler(timezone="UTC")

    schedule_jobs(scheduler, celery)

    assert {job.name: job.trigger.interval for job in scheduler.get_jobs()} == {
        "refresh_due_subscriptions": timedelta(minutes=15),
        "delete_expired_codes": timedelta(hours=1),
        "delete_expired_sessions": timedelta(hours=1),
        "delete_expired_usage_events": timedelta(hours=1),
        "delete_stale_generations": timedelta(hours=1),
    }


def test_tls_broker_requires_valid_certificate():
    lazy_connection = create_celery("rediss://unused.invalid").connection_for_write()

    assert lazy_connection.ssl["ssl_cert_reqs"] == ssl.CERT_REQUIRED
