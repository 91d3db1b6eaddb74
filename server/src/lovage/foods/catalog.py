"""The food catalog and its phrase tables."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache

from lovage.content import read_yaml
from lovage.foods.content_files import REFERENCE_DIRECTORY, read_foods
from lovage.foods.schemas import CatalogGroup, CatalogTag, Food
from lovage.foods.words import inflect_phrase, normalize_phrase

__all__ = ["Catalog", "Food", "load_catalog"]

# Inflections of catalog phrases that mean something else: "green" is not one of the "greens".
FALSE_INFLECTIONS = frozenset(
    {"bitter", "co", "crisp", "fry", "green", "grit", "lay", "papa", "preserve", "pulse", "ramp"}
    | {"spirit", "sprinkle", "supplies", "sweet", "tender"}
)


@dataclass(frozen=True)
class Catalog:
    foods: dict[str, Food]
    groups: dict[str, CatalogGroup]
    tags: dict[str, CatalogTag]
    # Normalised phrase to food name.
    phrases: dict[str, str]
    # Normalised phrase to group or tag id.
    class_phrases: dict[str, str]

    def find_food(self, phrase: str) -> Food | None:
        """Return the food whose name or alias is the whole of `phrase`."""
        name = self.phrases.get(normalize_phrase(phrase))
        return self.foods[name] if name else None


def build_phrase_table(aliases_by_key: Mapping[str, Sequence[str]]) -> dict[str, str]:
    """Map each key, alias and inflection to its key. A listed phrase wins over an inflection."""
    listed_phrases = {
        normalize_phrase(phrase): key
        for key, aliases in aliases_by_key.items()
        for phrase in (key, *aliases)
    }
    inflections = {
        inflection: key
        for phrase, key in listed_phrases.items()
        for inflection in inflect_phrase(phrase)
        if inflection not in FALSE_INFLECTIONS
    }
    return inflections | listed_phrases


@cache
def load_catalog() -> Catalog:
    foods = read_foods()
    groups = [CatalogGroup(**fields) for fields in read_yaml(REFERENCE_DIRECTORY / "groups.yaml")]
    tags = [CatalogTag(**fields) for fields in read_yaml(REFERENCE_DIRECTORY / "tags.yaml")]
    classes: list[CatalogGroup | CatalogTag] = [*groups, *tags]
    return Catalog(
        foods=foods,
        groups={group.id: group for group in groups},
        tags={tag.id: tag for tag in tags},
        phrases=build_phrase_table({food.name: food.aliases for food in foods.values()}),
        class_phrases=build_phrase_table(
            {entry.id: (entry.label, *entry.aliases) for entry in classes}
        ),
    )
