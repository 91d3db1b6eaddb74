"""The JSON cases in fixtures/, which Jest runs too."""

import json
from pathlib import Path

FIXTURES_DIRECTORY = Path(__file__).parents[2] / "fixtures"


def load_cases(name):
    return json.loads((FIXTURES_DIRECTORY / f"{name}.json").read_bytes())
