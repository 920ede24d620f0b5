"""Converts an idea to the recipe that is stored."""

from decimal import ROUND_HALF_UP, Decimal

from babel.numbers import get_currency_precision

from threepot.models.recipes import RecipeRow
from threepot.ports.recipe_generator import GenerationContext
from threepot.schemas.recipes import Slot
from threepot.services.ideas import Idea


def build_recipe_row(slot: Slot, idea: Idea, context: GenerationContext) -> RecipeRow:
    recipe = idea.recipe
    currency_exponent = get_currency_precision(context.currency)
    return RecipeRow(
        slot=slot,
        title=recipe.title,
        dish_key=idea.dish_key,
        illustration=recipe.illustration,
        language=context.language,
        minutes=recipe.minutes,
        serving_count=context.serving_count,
        cost_minor=convert_to_minor_units(recipe.estimated_cost, currency_exponent),
        currency=context.currency,
        currency_exponent=currency_exponent,
        allergens=[allergen.value for allergen in recipe.allergens],
        ingredients=[ingredient.model_dump(mode="json") for ingredient in recipe.ingredients],
        steps=recipe.steps,
        english_steps=recipe.english_steps,
    )


def convert_to_minor_units(major_amount: float, currency_exponent: int) -> int:
    minor_amount = Decimal(str(major_amount)).scaleb(currency_exponent)
    return int(minor_amount.to_integral_value(ROUND_HALF_UP))
