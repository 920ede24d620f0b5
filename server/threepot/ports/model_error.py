class ModelError(Exception):
    """A model call failed or returned invalid output. The message holds no user text."""
