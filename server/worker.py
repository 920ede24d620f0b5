"""The process that runs the jobs: `celery --app worker worker --loglevel INFO`."""

from threepot.jobs.task_queue import create_celery, register_tasks
from threepot.logs import configure_logging
from threepot.production import ProductionSettings, create_production_app
from threepot.settings import load_settings

configure_logging()
settings = load_settings(ProductionSettings)
celery = create_celery(settings.redis_url.get_secret_value())
# Celery runs no gevent loop, so a notification started as a greenlet would never be sent.
register_tasks(celery, create_production_app(settings, socket_async_mode="threading"))
