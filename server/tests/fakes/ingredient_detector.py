from threepot.schemas.pantry import DetectedItem


def build_detected_item(name, **fields):
    return {"name": name, "englishName": name, "quantityText": None, "isLeftover": False, **fields}


class FakeIngredientDetector:
    def __init__(self):
        self.items = [build_detected_item("eggs", quantityText="6")]
        # Runs inside the model call; a test replaces it to block or raise.
        self.on_detect = lambda: None
        self.received_jpegs = []
        self.received_languages = []

    def detect_ingredients(self, jpeg, language, deadline):
        self.received_jpegs.append(jpeg)
        self.received_languages.append(language)
        self.on_detect()
        return [DetectedItem.model_validate(item) for item in self.items]
