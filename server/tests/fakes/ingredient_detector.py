class FakeIngredientDetector:
    pass
