from typing import Protocol

from threepot.schemas.locale import Language
from threepot.schemas.pantry import DetectedItem


class IngredientDetector(Protocol):
    def detect_ingredients(
        self, jpeg: bytes, language: Language, deadline: float
    ) -> list[DetectedItem]:
        """List the foods in `jpeg`, or raise `ModelError`. `deadline` is a monotonic time."""
