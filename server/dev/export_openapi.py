"""Write openapi.json with sorted keys, so that it changes only when the API does."""

import json
from pathlib import Path

from dev.app import create_app

OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"

if __name__ == "__main__":
    OUTPUT_PATH.write_text(json.dumps(create_app().spec, indent=2, sort_keys=True) + "\n")
