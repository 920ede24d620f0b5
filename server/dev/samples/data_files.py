import tomllib
from pathlib import Path
from typing import Any

SAMPLES_DIRECTORY = Path(__file__).parent


def read_data_file(path: str | Path) -> dict[str, Any]:
    return tomllib.loads((SAMPLES_DIRECTORY / path).read_text(encoding="utf-8"))
