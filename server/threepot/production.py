"""The application with its real adapters, for the web and worker processes."""

from typing import Literal

from flask import Flask

from threepot.adapters.chat_completions import AiSettings, ChatCompletionsClient
from threepot.adapters.chat_ingredient_detector import ChatIngredientDetector
from threepot.adapters.chat_recipe_generator import ChatRecipeGenerator
from threepot.adapters.smtp_mailer import SmtpMailer, SmtpSettings
from threepot.adapters.store_verifiers import create_purchase_verifiers
from threepot.app import create_app
from threepot.dependencies import Services
from threepot.settings import RedisSettings, Settings


class ProductionSettings(SmtpSettings, AiSettings, RedisSettings, Settings):
    """Every required group in one class, so that one error names all the missing variables."""


def create_production_app(
    settings: ProductionSettings, socket_async_mode: Literal["gevent", "threading"]
) -> Flask:
    model_client = ChatCompletionsClient(settings)
    services = Services(
        recipe_generator=ChatRecipeGenerator(model_client, settings.ai_recipe_model),
        ingredient_detector=ChatIngredientDetector(model_client, settings.ai_vision_model),
        mailer=SmtpMailer(settings),
        purchase_verifiers=create_purchase_verifiers(),
        rate_limit_storage_url=settings.redis_url.get_secret_value(),
        socket_queue_url=settings.redis_url.get_secret_value(),
        socket_async_mode=socket_async_mode,
    )
    return create_app(settings, services)
