"""Records in their wire format, and the stored recipes that they can reference."""

from uuid import uuid4

from threepot.extensions import db
from threepot.models.generations import GenerationRow, GenerationStatus
from threepot.models.recipes import RecipeRow
from threepot.schemas.recipes import Slot
from threepot.services.revisions import allocate_revision, lock_user

EARLIER_TIME = "2025-03-01T09:00:00.000Z"
DEFAULT_TIME = "2025-03-01T10:00:00.000Z"
LATER_TIME = "2025-03-01T11:00:00.000Z"
COLLECTION_NAMES = [
    "profiles",
    "pantryItems",
    "shoppingItems",
    "savedRecipes",
    "skippedDishes",
    "cookEvents",
]
SYNC_FIELDS = {"updatedAt": DEFAULT_TIME, "isDeleted": False}


def create_profile(user_id, **overrides):
    return {
        **SYNC_FIELDS,
        "id": str(user_id),
        "country": "ZA",
        "currency": "ZAR",
        "language": "zu",
        "speechRate": 1.1,
        "diet": "halal",
        "allergens": ["peanuts", "tree_nuts"],
        "servingCount": 4,
        "hasAiConsent": True,
        **overrides,
    }


def create_pantry_item(**overrides):
    return {
        **SYNC_FIELDS,
        "id": str(uuid4()),
        "name": "amaqanda",
        "englishName": "eggs",
        "quantityText": "6",
        "isLeftover": False,
        "source": "typed",
        "addedAt": DEFAULT_TIME,
        "freshnessConfirmedAt": None,
        **overrides,
    }


def create_shopping_item(**overrides):
    return {
        **SYNC_FIELDS,
        "id": str(uuid4()),
        "name": "milk",
        "englishName": None,
        "amount": "2 l",
        "isRecipeAmount": False,
        "category": "dairy",
        "recipeId": None,
        "recipeTitle": None,
        "createdAt": DEFAULT_TIME,
        **overrides,
    }


def create_saved_recipe(recipe_id, **overrides):
    return {**SYNC_FIELDS, "recipeId": recipe_id, "savedAt": DEFAULT_TIME, **overrides}


def create_skipped_dish(**overrides):
    return {
        **SYNC_FIELDS,
        "dishKey": "beef stew",
        "title": "Isitshulu senyama",
        "language": "zu",
        "skippedAt": DEFAULT_TIME,
        **overrides,
    }


def create_cook_event(recipe_id, **overrides):
    return {
        **SYNC_FIELDS,
        "id": str(uuid4()),
        "recipeId": recipe_id,
        "dishKey": "boiled rice",
        "cookedAt": DEFAULT_TIME,
        "photoFileName": "dish.jpg",
        **overrides,
    }


def create_record_per_collection(app, user_id):
    """Return one valid record of the user for each collection name."""
    recipe_id = insert_generations(app, user_id, 1)[0]
    return {
        "profiles": create_profile(user_id),
        "pantryItems": create_pantry_item(),
        "shoppingItems": create_shopping_item(),
        "savedRecipes": create_saved_recipe(recipe_id),
        "skippedDishes": create_skipped_dish(),
        "cookEvents": create_cook_event(recipe_id),
    }


def create_recipe_row(slot):
    return RecipeRow(
        id=uuid4(),
        slot=slot,
        title="Boiled rice",
        dish_key="boiled rice",
        illustration="rice",
        language="en",
        minutes=20,
        serving_count=2,
        cost_minor=1500,
        currency="ZAR",
        currency_exponent=2,
        allergens=[],
        ingredients=[],
        steps=["Boil the rice."],
    )


def create_generation_row(user_id, **fields):
    return GenerationRow(
        user_id=user_id, id=uuid4(), pantry_snapshot=["rice"], country="ZA", language="en", **fields
    )


def insert_generations(app, user_id, generation_count):
    """Store succeeded generations and return the ids of their recipes, oldest first."""
    with app.app_context():
        user = lock_user(user_id)
        generations = [
            create_generation_row(
                user_id,
                status=GenerationStatus.SUCCEEDED,
                revision=allocate_revision(user),
                recipes=[create_recipe_row(slot) for slot in Slot],
            )
            for _ in range(generation_count)
        ]
        recipe_ids = [str(recipe.id) for generation in generations for recipe in generation.recipes]
        db.session.add_all(generations)
        db.session.commit()
    return recipe_ids
