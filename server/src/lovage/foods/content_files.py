"""The format of the YAML files in content/foods and content/dishes, and their conversion."""

from collections.abc import Iterable
from graphlib import TopologicalSorter
from typing import get_args

from pydantic import BaseModel

from lovage.content import CONTENT_DIRECTORY, read_yaml
from lovage.foods.schemas import Food, TriggerTag
from lovage.schemas import FodmapGroup, FodmapLevel

FOODS_DIRECTORY = CONTENT_DIRECTORY / "foods"
DISHES_DIRECTORY = CONTENT_DIRECTORY / "dishes"
REFERENCE_DIRECTORY = FOODS_DIRECTORY / "reference"

ASCENDING_LEVELS: tuple[FodmapLevel, ...] = ("low", "unknown", "moderate", "high")


class Entry(BaseModel, extra="forbid"):
    """A food, which states its `level`, or a dish, which derives it from `ingredients`."""

    level: FodmapLevel | None = None
    groups: tuple[FodmapGroup, ...] = ()
    tags: tuple[TriggerTag, ...] = ()
    serving: str | None = None
    small_serving: str | None = None
    swaps: tuple[str, ...] = ()
    aliases: tuple[str, ...] = ()
    ingredients: tuple[str, ...] = ()
    sources: tuple[str, ...] = ()
    replaces: tuple[str, ...] = ()
    artwork: str | None = None


class CategoryFile(BaseModel, extra="forbid"):
    """`serving` and `artwork` are the defaults for `entries`."""

    category: str
    serving: str
    artwork: str
    entries: dict[str, Entry]


def read_category_files() -> list[CategoryFile]:
    paths = [*sorted(FOODS_DIRECTORY.glob("*.yaml")), *sorted(DISHES_DIRECTORY.glob("*.yaml"))]
    return [CategoryFile.model_validate(read_yaml(path)) for path in paths]


def read_foods() -> dict[str, Food]:
    """Return every food and dish by name, in alphabetical order."""
    file_by_name = {name: file for file in read_category_files() for name in file.entries}
    dependencies = {
        name: file.entries[name].ingredients + file.entries[name].sources
        for name, file in file_by_name.items()
    }
    foods: dict[str, Food] = {}
    for name in TopologicalSorter(dependencies).static_order():
        foods[name] = build_food(name, file_by_name[name], foods)
    return dict(sorted(foods.items()))


def build_food(name: str, file: CategoryFile, foods: dict[str, Food]) -> Food:
    """Build the entry `name` of `file`. `foods` must have its ingredients and sources."""
    entry = file.entries[name]
    ingredients = [foods[ingredient] for ingredient in entry.ingredients]
    groups = set(entry.groups).union(*(ingredient.groups for ingredient in ingredients))
    tags = set(entry.tags).union(*(ingredient.tags for ingredient in ingredients))
    indirect_sources = [indirect for source in entry.sources for indirect in foods[source].sources]
    return Food(
        name=name,
        category=file.category,
        is_dish=bool(ingredients),
        level=entry.level or get_highest_level(ingredients),
        groups=tuple(group for group in get_args(FodmapGroup) if group in groups),
        tags=tuple(tag for tag in get_args(TriggerTag) if tag in tags),
        serving=entry.serving or file.serving,
        small_serving=entry.small_serving,
        swaps=entry.swaps,
        aliases=entry.aliases,
        ingredients=entry.ingredients,
        sources=tuple(dict.fromkeys([*entry.sources, *indirect_sources])),
        replaces=entry.replaces,
        artwork=entry.artwork or file.artwork,
    )


def get_highest_level(foods: Iterable[Food]) -> FodmapLevel:
    levels = [food.level for food in foods]
    return max(levels, key=ASCENDING_LEVELS.index) if levels else "unknown"
