"""The figures that `flask evaluate-model` prints."""

from statistics import median

from threepot.ports.recipe_generator import DishProblem, GenerationContext
from threepot.schemas.model_output import DishSelection
from threepot.services.dish_keys import is_same_dish
from threepot.services.dish_selection import find_rejected_dishes
from threepot.services.evaluation import CaseResult
from threepot.services.ideas import Idea

# The recipe prompt prescribes these exact English names.
STAPLE_NAMES = {"water", "salt", "oil"}
NO_DATA = "no data"


def summarize_results(results: list[CaseResult]) -> dict[str, str]:
    """Return each figure by its label. A share covers only the cases to which it applies."""
    valid_results = [result for result in results if result.ideas]
    outcomes_by_label = {
        "Valid generations": [bool(result.ideas) for result in results],
        "First selections with no skipped dish": [
            avoids_skipped_dishes(result.first_selection, result.context)
            for result in results
            if result.first_selection and result.context.skipped_dish_keys
        ],
        "Ingredients from the pantry, staples aside": [
            is_from_pantry
            for result in valid_results
            for idea in result.ideas
            for is_from_pantry in list_pantry_matches(idea)
        ],
        "Generations with a no-shopping dish": [
            any(all(list_pantry_matches(idea)) for idea in result.ideas) for result in valid_results
        ],
        "Generations with no recent dish": [
            avoids_recent_dishes(result.ideas, result.context)
            for result in valid_results
            if get_recent_dish_keys(result.context)
        ],
    }
    shares = {label: format_share(outcomes) for label, outcomes in outcomes_by_label.items()}
    durations = [result.duration_seconds for result in valid_results]
    return shares | {"Latency of valid generations": format_latency(durations)}


def avoids_skipped_dishes(selection: DishSelection, context: GenerationContext) -> bool:
    rejected_dishes = find_rejected_dishes(selection, context.skipped_dish_keys)
    return all(dish.reason is not DishProblem.SKIPPED for dish in rejected_dishes)


def get_recent_dish_keys(context: GenerationContext) -> list[str]:
    return context.recently_cooked_dish_keys + context.recently_offered_dish_keys


def avoids_recent_dishes(ideas: list[Idea], context: GenerationContext) -> bool:
    recent_keys = get_recent_dish_keys(context)
    return not any(is_same_dish(idea.dish_key, key) for idea in ideas for key in recent_keys)


def list_pantry_matches(idea: Idea) -> list[bool]:
    """Return, for each ingredient that is not a staple, whether the pantry supplies it."""
    return [
        ingredient.pantry_item_name is not None
        for ingredient in idea.recipe.ingredients
        if ingredient.english_name.casefold() not in STAPLE_NAMES
    ]


def format_share(outcomes: list[bool]) -> str:
    if not outcomes:
        return NO_DATA
    return f"{sum(outcomes) / len(outcomes):.0%} ({sum(outcomes)} of {len(outcomes)})"


def format_latency(durations: list[float]) -> str:
    if not durations:
        return NO_DATA
    return f"median {median(durations):.1f} s, maximum {max(durations):.1f} s"
