from typing import Any

from threepot.adapters.chat_completions import ChatCompletionsClient
from threepot.adapters.chat_prompts import Prompt, describe_language, load_instructions
from threepot.ports.recipe_generator import GenerationContext
from threepot.schemas.locale import ENGLISH_LOCALE
from threepot.schemas.model_output import DishSelection, GeneratedRecipe, SelectedDish
from threepot.schemas.recipes import Slot

SELECTION_INSTRUCTIONS = load_instructions("kitchen_rules.txt", "dish_selection.txt")
RECIPE_INSTRUCTIONS = load_instructions("kitchen_rules.txt", "recipe.txt")


class ChatRecipeGenerator:
    def __init__(self, client: ChatCompletionsClient, model: str) -> None:
        self._client = client
        self._model = model

    def select_dishes(self, context: GenerationContext, deadline: float) -> DishSelection:
        data = describe_kitchen(context) | {
            "skippedDishes": context.skipped_dish_keys,
            "recentlyCookedDishes": context.recently_cooked_dish_keys,
            "recentlyOfferedDishes": context.recently_offered_dish_keys,
            "rejectedDishes": [
                {"englishName": dish.english_name, "reason": dish.reason}
                for dish in context.rejected_dishes
            ],
        }
        prompt = Prompt("dish_selection", DishSelection, SELECTION_INSTRUCTIONS, data)
        return self._client.request_output(self._model, prompt, deadline)

    def generate_recipe(
        self, context: GenerationContext, slot: Slot, dish: SelectedDish, deadline: float
    ) -> GeneratedRecipe:
        data = describe_kitchen(context) | {"slot": slot, "dish": dish.model_dump()}
        prompt = Prompt("recipe", GeneratedRecipe, RECIPE_INSTRUCTIONS, data)
        return self._client.request_output(self._model, prompt, deadline)


def describe_kitchen(context: GenerationContext) -> dict[str, Any]:
    return {
        "pantry": [entry.model_dump(exclude_defaults=True) for entry in context.pantry],
        "country": {"code": context.country, "name": ENGLISH_LOCALE.territories[context.country]},
        "currency": context.currency,
        "language": describe_language(context.language),
        "diet": context.diet,
        "allergens": context.allergens,
        "servingCount": context.serving_count,
    }
