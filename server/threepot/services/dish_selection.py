"""The first stage of a generation: three distinct dishes, none of them skipped."""

from dataclasses import replace
from functools import partial

from threepot.ports.model_error import ModelError
from threepot.ports.recipe_generator import (
    DishProblem,
    GenerationContext,
    RecipeGenerator,
    RejectedDish,
)
from threepot.schemas.model_output import DishSelection
from threepot.services.deadlines import run_model_call
from threepot.services.dish_keys import derive_dish_key, is_dish_skipped, is_same_dish

MAX_SELECTION_COUNT = 2


def select_valid_dishes(
    generator: RecipeGenerator, context: GenerationContext, deadline: float
) -> DishSelection:
    for _ in range(MAX_SELECTION_COUNT):
        selection = run_model_call(partial(generator.select_dishes, context, deadline), deadline)
        rejected_dishes = find_rejected_dishes(selection, context.skipped_dish_keys)
        if not rejected_dishes:
            return selection
        context = replace(context, rejected_dishes=rejected_dishes)
    reasons = ", ".join(dish.reason for dish in context.rejected_dishes)
    raise ModelError(f"The dish selection was rejected {MAX_SELECTION_COUNT} times: {reasons}")


def find_rejected_dishes(
    selection: DishSelection, skipped_dish_keys: list[str]
) -> list[RejectedDish]:
    rejected_dishes = []
    earlier_keys: list[str] = []
    for dish in selection.dishes_by_slot.values():
        dish_key = derive_dish_key(dish.english_name)
        if problem := find_key_problem(dish_key, earlier_keys, skipped_dish_keys):
            rejected_dishes.append(RejectedDish(dish.english_name, problem))
        earlier_keys.append(dish_key)

    quickest = selection.quickest
    if quickest.minutes > min(selection.filling.minutes, selection.surprise.minutes):
        rejected_dishes.append(RejectedDish(quickest.english_name, DishProblem.NOT_QUICKEST))
    return rejected_dishes


def find_key_problem(
    dish_key: str, earlier_keys: list[str], skipped_dish_keys: list[str]
) -> DishProblem | None:
    if not dish_key:
        return DishProblem.INVALID_NAME
    if is_dish_skipped(dish_key, skipped_dish_keys):
        return DishProblem.SKIPPED
    if any(is_same_dish(dish_key, earlier_key) for earlier_key in earlier_keys):
        return DishProblem.DUPLICATE
    return None
