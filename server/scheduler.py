"""The process that enqueues the jobs: `python -m scheduler`. Run exactly one."""

from apscheduler.schedulers.blocking import BlockingScheduler

from threepot.jobs.schedule import schedule_jobs
from threepot.jobs.task_queue import create_celery
from threepot.logs import configure_logging
from threepot.settings import RedisSettings, load_settings


def run_scheduler() -> None:
    configure_logging()
    settings = load_settings(RedisSettings)
    scheduler = BlockingScheduler(timezone="UTC")
    schedule_jobs(scheduler, create_celery(settings.redis_url.get_secret_value()))
    scheduler.start()


if __name__ == "__main__":
    run_scheduler()
