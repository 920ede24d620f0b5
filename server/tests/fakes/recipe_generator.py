class FakeRecipeGenerator:
    pass
