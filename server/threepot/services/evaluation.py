"""Runs the generation pipeline on an evaluation case and records what the model did."""

import time
from dataclasses import dataclass

from threepot.ports.model_error import ModelError
from threepot.ports.recipe_generator import GenerationContext, RecipeGenerator
from threepot.schemas.model_output import DishSelection, GeneratedRecipe, SelectedDish
from threepot.schemas.recipes import Slot
from threepot.services.ideas import Idea, generate_ideas


@dataclass(frozen=True)
class CaseResult:
    context: GenerationContext
    # The pipeline replaces a selection with a skipped dish, so only the first shows compliance.
    first_selection: DishSelection | None
    # Empty when `error_message` is set.
    ideas: list[Idea]
    error_message: str | None
    duration_seconds: float


class RecordingGenerator:
    def __init__(self, generator: RecipeGenerator) -> None:
        self._generator = generator
        self.first_selection: DishSelection | None = None

    def select_dishes(self, context: GenerationContext, deadline: float) -> DishSelection:
        selection = self._generator.select_dishes(context, deadline)
        self.first_selection = self.first_selection or selection
        return selection

    def generate_recipe(
        self, context: GenerationContext, slot: Slot, dish: SelectedDish, deadline: float
    ) -> GeneratedRecipe:
        return self._generator.generate_recipe(context, slot, dish, deadline)


def evaluate_case(generator: RecipeGenerator, context: GenerationContext) -> CaseResult:
    recorder = RecordingGenerator(generator)
    start_time = time.monotonic()
    try:
        ideas, error_message = list(generate_ideas(recorder, context).values()), None
    except ModelError as error:
        ideas, error_message = [], str(error)
    duration_seconds = time.monotonic() - start_time
    return CaseResult(context, recorder.first_selection, ideas, error_message, duration_seconds)
