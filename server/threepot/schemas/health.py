from typing import Literal

from threepot.schemas.base import Schema


class Health(Schema):
    status: Literal["ok"]
