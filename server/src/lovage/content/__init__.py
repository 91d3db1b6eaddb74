"""Data files: foods, dishes, recipes, articles and meditations."""

from pathlib import Path
from typing import Any

import yaml

CONTENT_DIRECTORY = Path(__file__).parent


def read_yaml(path: Path) -> Any:
    return yaml.load(path.read_bytes(), Loader=yaml.CSafeLoader)
