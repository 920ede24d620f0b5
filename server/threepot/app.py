"""The application factory."""

from pathlib import Path
from typing import Any

from flask import Flask
from flask.json.provider import DefaultJSONProvider
from flask_cors import CORS
from flask_openapi import Info, OpenAPI
from werkzeug.middleware.proxy_fix import ProxyFix

from threepot.dependencies import Services, register_dependencies
from threepot.extensions import db, limiter, migrate, socketio
from threepot.routes import (
    account,
    auth,
    entitlement,
    generations,
    health,
    pantry,
    purchases,
    recipes,
    sessions,
    sockets,
    sync,
)
from threepot.routes.blueprints import SECURITY_SCHEME_NAME
from threepot.routes.error_handlers import handle_validation_error, register_error_handlers
from threepot.settings import Settings

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MAX_REQUEST_BYTES = 4 * 1024 * 1024
DATABASE_CONNECT_TIMEOUT_SECONDS = 10
RATE_LIMIT_STORAGE_TIMEOUT_SECONDS = 0.25
BLUEPRINTS = [
    account.blueprint,
    auth.blueprint,
    entitlement.blueprint,
    generations.blueprint,
    health.blueprint,
    pantry.blueprint,
    purchases.blueprint,
    recipes.blueprint,
    sessions.blueprint,
    sync.blueprint,
]


class DepthCheckingJsonProvider(DefaultJSONProvider):
    """Reports excessive nesting as ValueError, which Flask treats as a malformed body."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("JSON nesting exceeds the recursion limit") from error


def create_app(settings: Settings, services: Services) -> OpenAPI:
    app = OpenAPI(
        "threepot",
        info=Info(title="Threepot API", version="1.0.0"),
        security_schemes={SECURITY_SCHEME_NAME: {"type": "http", "scheme": "bearer"}},
        validation_error_callback=handle_validation_error,
        doc_ui=False,
        static_folder=None,
    )
    app.openapi_version = "3.1.0"  # The latest version that openapi-typescript reads.
    app.config["MAX_CONTENT_LENGTH"] = MAX_REQUEST_BYTES
    app.json = DepthCheckingJsonProvider(app)
    register_dependencies(app, settings, services)
    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_api(blueprint)

    configure_database(app, settings)
    configure_rate_limits(app, services)
    configure_sockets(app, services)
    CORS(app, origins=settings.cors_origins)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    return app


def configure_database(app: Flask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = settings.database_url.get_secret_value()
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_pre_ping": True,
        "connect_args": {"connect_timeout": DATABASE_CONNECT_TIMEOUT_SECONDS},
        # Keeps addresses and user text out of logged exceptions.
        "hide_parameters": True,
    }
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))


def configure_rate_limits(app: Flask, services: Services) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = services.rate_limit_storage_url
    app.config["RATELIMIT_STORAGE_OPTIONS"] = {
        "socket_timeout": RATE_LIMIT_STORAGE_TIMEOUT_SECONDS,
        "socket_connect_timeout": RATE_LIMIT_STORAGE_TIMEOUT_SECONDS,
    }
    app.config["RATELIMIT_IN_MEMORY_FALLBACK_ENABLED"] = True
    limiter.init_app(app)


def configure_sockets(app: Flask, services: Services) -> None:
    options: dict[str, Any] = {
        "async_mode": services.socket_async_mode,
        "message_queue": services.socket_queue_url,
        # Long polling would need sticky sessions across workers.
        "transports": ["websocket"],
        # Disables the Origin check, which guards only cookies and can refuse React Native's header.
        "cors_allowed_origins": [],
    }
    socketio.init_app(app, **options)
    socketio.on_event("connect", sockets.handle_connect)
