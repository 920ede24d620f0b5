"""The real application with development services. `flask --app dev.app` calls `create_app`."""

import os
from functools import partial

from dotenv import load_dotenv
from flask import Flask

import threepot.app
from dev.console_mailer import ConsoleMailer
from dev.database import get_database_url
from dev.fake_purchase_verifier import FakePurchaseVerifier
from dev.logins.model_faults import create_services_proxy, select_request_services
from dev.logins.sign_in import intercept_code_request, seed_after_sign_in
from dev.samples.ingredient_detector import SampleIngredientDetector
from dev.samples.recipe_files import SAMPLE_RECIPES
from dev.samples.recipe_generator import SampleRecipeGenerator
from threepot.adapters.chat_completions import AiSettings, ChatCompletionsClient
from threepot.adapters.chat_ingredient_detector import ChatIngredientDetector
from threepot.adapters.chat_recipe_generator import ChatRecipeGenerator
from threepot.dependencies import Services
from threepot.ports.ingredient_detector import IngredientDetector
from threepot.ports.recipe_generator import RecipeGenerator
from threepot.schemas.entitlement import Store
from threepot.settings import Settings, load_settings

# A constant, so that sessions survive a restart.
JWT_SECRET = "threepot-development-only-jwt-secret"


def create_app(database_url: str | None = None) -> Flask:
    """Create the application without connecting to the database."""
    settings = Settings(
        database_url=database_url or get_database_url(), jwt_secret=JWT_SECRET, cors_origins=["*"]
    )
    services = create_services()
    app = threepot.app.create_app(settings, create_services_proxy(services))
    app.before_request(partial(select_request_services, services))
    app.before_request(intercept_code_request)
    app.after_request(seed_after_sign_in)
    return app


def create_services() -> Services:
    recipe_generator, ingredient_detector = create_model_adapters()
    return Services(
        recipe_generator=recipe_generator,
        ingredient_detector=ingredient_detector,
        mailer=ConsoleMailer(),
        purchase_verifiers=dict.fromkeys(Store, FakePurchaseVerifier()),
        rate_limit_storage_url="memory://",
        socket_queue_url=None,
        socket_async_mode="threading",
    )


def create_model_adapters() -> tuple[RecipeGenerator, IngredientDetector]:
    load_dotenv()
    if not os.environ.get("AI_BASE_URL"):
        return SampleRecipeGenerator(SAMPLE_RECIPES), SampleIngredientDetector()
    settings = load_settings(AiSettings)
    client = ChatCompletionsClient(settings)
    return (
        ChatRecipeGenerator(client, settings.ai_recipe_model),
        ChatIngredientDetector(client, settings.ai_vision_model),
    )
