"""Gives the `failing` and `slow` test logins a model that fails or is slow."""

from dataclasses import replace
from time import sleep
from typing import cast

from flask import g, has_app_context, request
from werkzeug.local import LocalProxy

from dev.logins.modes import LoginMode, find_login_mode
from threepot.dependencies import Services
from threepot.ports.model_error import ModelError
from threepot.ports.recipe_generator import GenerationContext
from threepot.routes.blueprints import authenticate_request, get_user_id
from threepot.schemas.locale import Language
from threepot.schemas.model_output import DishSelection, GeneratedRecipe, SelectedDish
from threepot.schemas.pantry import DetectedItem
from threepot.schemas.recipes import Slot
from threepot.services.revisions import load_user

MODEL_PATHS = {"/generations", "/pantry/detect"}


class FaultInjectingModel:
    """Wraps the recipe generator and the ingredient detector of `services`."""

    def __init__(self, services: Services, mode: LoginMode) -> None:
        self._services = services
        self._mode = mode

    def select_dishes(self, context: GenerationContext, deadline: float) -> DishSelection:
        self._inject_fault()
        return self._services.recipe_generator.select_dishes(context, deadline)

    def generate_recipe(
        self, context: GenerationContext, slot: Slot, dish: SelectedDish, deadline: float
    ) -> GeneratedRecipe:
        return self._services.recipe_generator.generate_recipe(context, slot, dish, deadline)

    def detect_ingredients(
        self, jpeg: bytes, language: Language, deadline: float
    ) -> list[DetectedItem]:
        self._inject_fault()
        return self._services.ingredient_detector.detect_ingredients(jpeg, language, deadline)

    def _inject_fault(self) -> None:
        sleep(self._mode.model_delay_seconds)
        if self._mode.is_model_failing:
            raise ModelError("The model always fails for this test login")


def create_services_proxy(services: Services) -> Services:
    """Resolve to the services that `select_request_services` chose, or else to `services`.

    The choice cannot be left to an adapter: model calls run in threads with no request context.
    """
    proxy = LocalProxy(lambda: g.get("services", services) if has_app_context() else services)
    return cast(Services, proxy)


def select_request_services(services: Services) -> None:
    if request.method != "POST" or request.path not in MODEL_PATHS:
        return
    authenticate_request()
    if mode := find_login_mode(load_user(get_user_id()).email):
        model = FaultInjectingModel(services, mode)
        g.services = replace(services, recipe_generator=model, ingredient_detector=model)
