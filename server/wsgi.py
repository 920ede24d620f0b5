"""The web process, `gunicorn wsgi:app`. The `flask` commands load it too."""

from threepot.logs import configure_logging
from threepot.production import ProductionSettings, create_production_app
from threepot.settings import load_settings

configure_logging()
app = create_production_app(load_settings(ProductionSettings), socket_async_mode="gevent")
