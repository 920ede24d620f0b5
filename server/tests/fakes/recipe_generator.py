from threepot.schemas.locale import Language
from threepot.schemas.model_output import DishSelection, GeneratedRecipe

ENGLISH_STEPS = ["Fry the onion until soft.", "Add the chicken and cook it through."]


def build_selection(
    quickest=("Chicken Stir-Fry", 15), filling=("Chicken Pilaf", 45), surprise=("Arancini", 35)
):
    """Each argument is a dish's English name and minutes."""
    dishes = {"quickest": quickest, "filling": filling, "surprise": surprise}
    return {
        slot: {"englishName": name, "minutes": minutes} for slot, (name, minutes) in dishes.items()
    }


def build_ingredient(name, **fields):
    return {
        "name": name,
        "englishName": name,
        "amount": "200 g",
        "category": "other",
        "pantryItemName": name,
        **fields,
    }


def build_recipe(**fields):
    return {
        "title": "Chicken with onion",
        "ingredients": [build_ingredient("chicken"), build_ingredient("onion")],
        "steps": ENGLISH_STEPS,
        "englishSteps": None,
        "allergens": [],
        "minutes": 20,
        "estimatedCost": 45.5,
        "illustration": "chicken",
        **fields,
    }


class FakeRecipeGenerator:
    def __init__(self):
        # Returned in turn, starting again after the last.
        self.selections = [build_selection()]
        # Fields that replace those of the valid default recipe, by slot.
        self.recipe_fields = {}
        # Run inside the model calls; a test replaces them to block or raise.
        self.on_select = lambda: None
        self.on_generate = lambda slot: None
        self.selection_contexts = []
        self.deadlines = []

    def select_dishes(self, context, deadline):
        selection = self.selections[len(self.selection_contexts) % len(self.selections)]
        self.selection_contexts.append(context)
        self.deadlines.append(deadline)
        self.on_select()
        return DishSelection.model_validate(selection)

    def generate_recipe(self, context, slot, dish, deadline):
        self.deadlines.append(deadline)
        self.on_generate(slot)
        recipe = build_recipe(
            title=dish.english_name,
            minutes=dish.minutes,
            englishSteps=None if context.language is Language.ENGLISH else ENGLISH_STEPS,
        )
        return GeneratedRecipe.model_validate(recipe | self.recipe_fields.get(slot, {}))
