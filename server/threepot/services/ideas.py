"""The model's part of a generation. Nothing here uses the database."""

from dataclasses import dataclass
from functools import partial

from threepot.ports.recipe_generator import GenerationContext, RecipeGenerator
from threepot.schemas.model_output import GeneratedRecipe, SelectedDish
from threepot.schemas.recipes import Slot
from threepot.services.deadlines import create_deadline, run_model_calls
from threepot.services.dish_keys import derive_dish_key
from threepot.services.dish_selection import select_valid_dishes
from threepot.services.recipe_validation import validate_recipe


@dataclass(frozen=True)
class Idea:
    dish_key: str
    recipe: GeneratedRecipe


def generate_ideas(generator: RecipeGenerator, context: GenerationContext) -> dict[Slot, Idea]:
    """Return a valid idea for every slot, or raise `ModelError`."""
    deadline = create_deadline()

    def generate_idea(slot: Slot, dish: SelectedDish) -> Idea:
        recipe = generator.generate_recipe(context, slot, dish, deadline)
        return Idea(derive_dish_key(dish.english_name), validate_recipe(recipe, context))

    dishes = select_valid_dishes(generator, context, deadline).dishes_by_slot
    calls = [partial(generate_idea, slot, dish) for slot, dish in dishes.items()]
    ideas = dict(zip(dishes, run_model_calls(calls, deadline), strict=True))
    return reassign_quickest_slot(ideas)


def reassign_quickest_slot(ideas: dict[Slot, Idea]) -> dict[Slot, Idea]:
    """Swap two slots if the written recipes contradict the selection's estimate of minutes."""
    fastest_slot = min(Slot, key=lambda slot: ideas[slot].recipe.minutes)
    return ideas | {Slot.QUICKEST: ideas[fastest_slot], fastest_slot: ideas[Slot.QUICKEST]}
