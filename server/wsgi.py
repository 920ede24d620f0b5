"""The web process, `gunicorn wsgi:app`. The `flask` commands load it too."""

import sys

from gunicorn.arbiter import Arbiter

from threepot.logs import configure_logging
from threepot.production import ProductionSettings, create_production_app
from threepot.settings import InvalidSettingsError, load_settings

configure_logging()
try:
    app = create_production_app(load_settings(ProductionSettings), socket_async_mode="gevent")
except InvalidSettingsError as error:
    print(error, file=sys.stderr)
    # On the default exit status, Gunicorn would restart the worker indefinitely.
    sys.exit(Arbiter.APP_LOAD_ERROR)
