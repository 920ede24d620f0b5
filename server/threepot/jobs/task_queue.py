"""The Celery application that carries the jobs from the scheduler to the workers."""

import ssl

from celery import Celery
from flask import Flask

from threepot.jobs.definitions import JOBS, Job


def create_celery(redis_url: str) -> Celery:
    celery = Celery("threepot", broker=redis_url)
    celery.conf.worker_hijack_root_logger = False
    # The default makes a worker exit during a long Redis outage.
    celery.conf.broker_connection_max_retries = None
    if redis_url.startswith("rediss://"):
        # The default verifies no certificate.
        celery.conf.broker_use_ssl = {"ssl_cert_reqs": ssl.CERT_REQUIRED}
    return celery


def register_tasks(celery: Celery, app: Flask) -> None:
    for job in JOBS:
        register_task(celery, app, job)


def register_task(celery: Celery, app: Flask, job: Job) -> None:
    @celery.task(name=job.name, shared=False)
    def run_job() -> None:
        with app.app_context():
            job.function()
