from apscheduler.schedulers.base import BaseScheduler
from celery import Celery

from threepot.jobs.definitions import JOBS
from threepot.models.base import get_current_time


def schedule_jobs(scheduler: BaseScheduler, celery: Celery) -> None:
    """Make `scheduler` enqueue each job at its interval. The scheduler runs none itself."""
    for job in JOBS:
        interval_seconds = job.interval.total_seconds()
        scheduler.add_job(
            celery.send_task,
            name=job.name,
            args=[job.name],
            # After an outage, a worker runs only the latest task of the backlog.
            kwargs={"expires": interval_seconds},
            trigger="interval",
            seconds=interval_seconds,
            # Otherwise restarts more frequent than the interval would postpone the job forever.
            next_run_time=get_current_time(),
            misfire_grace_time=None,
        )
