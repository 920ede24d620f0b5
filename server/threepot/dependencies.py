"""What an entry point passes to `create_app`, and access to it from application code."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Literal

from flask import Flask, current_app

from threepot.ports.ingredient_detector import IngredientDetector
from threepot.ports.mailer import Mailer
from threepot.ports.purchase_verifier import PurchaseVerifier
from threepot.ports.recipe_generator import RecipeGenerator
from threepot.schemas.entitlement import Store
from threepot.settings import Settings


@dataclass(frozen=True)
class Services:
    recipe_generator: RecipeGenerator
    ingredient_detector: IngredientDetector
    mailer: Mailer
    # A store without credentials has no entry.
    purchase_verifiers: Mapping[Store, PurchaseVerifier]
    rate_limit_storage_url: str
    # None delivers Socket.IO events within this process only.
    socket_queue_url: str | None
    socket_async_mode: Literal["gevent", "threading"]


def register_dependencies(app: Flask, settings: Settings, services: Services) -> None:
    app.extensions["threepot.settings"] = settings
    app.extensions["threepot.services"] = services


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["threepot.settings"]
    return settings


def get_services() -> Services:
    services: Services = current_app.extensions["threepot.services"]
    return services
