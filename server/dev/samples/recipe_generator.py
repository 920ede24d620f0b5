from dev.samples.recipe_files import SampleRecipe
from dev.samples.scaling import scale_amount, scale_cost
from dev.samples.selection import select_recipes
from threepot.ports.recipe_generator import GenerationContext
from threepot.schemas.locale import Language
from threepot.schemas.model_output import DishSelection, GeneratedRecipe, SelectedDish
from threepot.schemas.recipes import RecipeIngredient, Slot


class SampleRecipeGenerator:
    def __init__(self, recipes: list[SampleRecipe]) -> None:
        self._recipes = recipes

    def select_dishes(self, context: GenerationContext, deadline: float) -> DishSelection:
        quickest, filling, surprise = (
            SelectedDish(english_name=recipe.title, minutes=recipe.minutes)
            for recipe in select_recipes(self._recipes, context)
        )
        return DishSelection(quickest=quickest, filling=filling, surprise=surprise)

    def generate_recipe(
        self, context: GenerationContext, slot: Slot, dish: SelectedDish, deadline: float
    ) -> GeneratedRecipe:
        recipe = next(recipe for recipe in self._recipes if recipe.title == dish.english_name)
        language = context.language if context.language in recipe.translations else Language.ENGLISH
        text = recipe.translations.get(language, recipe)
        return GeneratedRecipe(
            title=text.title,
            ingredients=create_ingredients(recipe, context, language),
            steps=text.steps,
            english_steps=None if context.language == Language.ENGLISH else recipe.steps,
            allergens=sorted(recipe.allergens),
            minutes=recipe.minutes,
            estimated_cost=scale_cost(recipe.cost_zar, context.serving_count, context.currency),
            illustration=recipe.illustration,
        )


def create_ingredients(
    recipe: SampleRecipe, context: GenerationContext, language: Language
) -> list[RecipeIngredient]:
    return [
        RecipeIngredient(
            name=ingredient.get_name(language),
            english_name=ingredient.key,
            amount=scale_amount(recipe.amounts[ingredient.key], context.serving_count, language),
            category=ingredient.category,
            pantry_item_name=ingredient.find_pantry_item_name(context.pantry),
        )
        for ingredient in recipe.ingredients
    ]
