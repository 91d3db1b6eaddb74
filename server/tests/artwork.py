"""The Noto icon names that content files can use as artwork."""

import json
from functools import cache
from pathlib import Path

import pytest

NOTO_ICONS_PATH = Path(__file__).parents[2] / "node_modules/@iconify-json/noto/icons.json"


@cache
def load_noto_icon_names():
    if not NOTO_ICONS_PATH.exists():
        pytest.skip("@iconify-json/noto is not installed; run npm ci")
    return set(json.loads(NOTO_ICONS_PATH.read_bytes())["icons"])
