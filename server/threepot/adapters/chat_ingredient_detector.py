from threepot.adapters.chat_completions import ChatCompletionsClient
from threepot.adapters.chat_prompts import Prompt, describe_language, load_instructions
from threepot.schemas.locale import Language
from threepot.schemas.model_output import DetectedIngredients
from threepot.schemas.pantry import DetectedItem

INSTRUCTIONS = load_instructions("detected_ingredients.txt")


class ChatIngredientDetector:
    def __init__(self, client: ChatCompletionsClient, model: str) -> None:
        self._client = client
        self._model = model

    def detect_ingredients(
        self, jpeg: bytes, language: Language, deadline: float
    ) -> list[DetectedItem]:
        data = {"language": describe_language(language)}
        prompt = Prompt("detected_ingredients", DetectedIngredients, INSTRUCTIONS, data, jpeg)
        return self._client.request_output(self._model, prompt, deadline).items
