"""Importing this package registers every table on `Base.metadata`."""

from threepot.models import auth, generations, recipes, records, subscriptions, usage, users
from threepot.models.base import Base

__all__ = ["Base", "auth", "generations", "recipes", "records", "subscriptions", "usage", "users"]
