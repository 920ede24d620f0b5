"""Shared fixtures. A test module swaps an adapter by overriding the fixture of the same name."""

import flask_migrate
import pytest
from flask import Flask
from sqlalchemy import delete

from dev.database import create_temporary_database
from tests.accounts import create_account
from tests.fakes.ingredient_detector import FakeIngredientDetector
from tests.fakes.mailer import FakeMailer
from tests.fakes.purchase_verifier import FakePurchaseVerifier
from tests.fakes.recipe_generator import FakeRecipeGenerator
from threepot.app import configure_database, create_app
from threepot.dependencies import Services
from threepot.extensions import db
from threepot.models import Base
from threepot.schemas.entitlement import Store
from threepot.settings import Settings


@pytest.fixture(scope="session")
def settings():
    """Settings for a temporary database whose schema the migrations built."""
    with create_temporary_database() as database_url:
        settings = Settings(
            database_url=database_url,
            jwt_secret="test-secret-" * 4,
            cors_origins=[],
            trusted_proxy_count=0,
        )
        migration_app = Flask(__name__)
        configure_database(migration_app, settings)
        with migration_app.app_context():
            flask_migrate.upgrade()
            db.engine.dispose()
        yield settings


@pytest.fixture
def recipe_generator():
    return FakeRecipeGenerator()


@pytest.fixture
def ingredient_detector():
    return FakeIngredientDetector()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def purchase_verifiers():
    return {store: FakePurchaseVerifier() for store in Store}


@pytest.fixture
def services(recipe_generator, ingredient_detector, mailer, purchase_verifiers):
    return Services(
        recipe_generator=recipe_generator,
        ingredient_detector=ingredient_detector,
        mailer=mailer,
        purchase_verifiers=purchase_verifiers,
        rate_limit_storage_url="memory://",
        socket_queue_url=None,
        socket_async_mode="threading",
    )


@pytest.fixture
def app(settings, services):
    app = create_app(settings, services)
    yield app
    with app.app_context():
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(delete(table))
        db.session.commit()
        db.engine.dispose()


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def account(app):
    return create_account(app, "cook@example.com")


@pytest.fixture
def other_account(app):
    return create_account(app, "other@example.com")
