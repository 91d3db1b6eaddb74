"""The artwork that the app bundles, which `npm run generate:artwork` renders."""

from pathlib import Path

ARTWORK_DIRECTORY = Path(__file__).parents[2] / "assets" / "artwork"
BUNDLED_ARTWORK_NAMES = {path.stem for path in ARTWORK_DIRECTORY.glob("*.png")}
