"""The foods, FODMAP groups and tags that could be a trigger, described from the catalog."""

from dataclasses import dataclass
from typing import Literal

from lovage.foods.catalog import Food, load_catalog
from lovage.foods.schemas import CatalogGroup, CatalogTag
from lovage.foods.trigger_matching import find_trigger_key
from lovage.foods.words import normalize_phrase, stem_phrase
from lovage.schemas import FodmapGroup

# Roughly the probability of being one person's trigger, before their diary is read.
GROUP_PRIOR = 0.2
# The catalog's first example of a group or tag, or its test food.
TYPICAL_FOOD_PRIOR = 0.06
TAG_PRIOR = 0.015
FODMAP_OR_TAGGED_FOOD_PRIOR = 0.008
UNKNOWN_FOOD_PRIOR = 0.008
OTHER_FOOD_PRIOR = 0.005
DISH_PRIOR = 0.002

UNKNOWN_FOOD_ARTWORK = "fork-and-knife-with-plate"
# The same artwork as in the app's fodmapGroups.ts.
GROUP_ARTWORK: dict[FodmapGroup, str] = {
    "fructans": "bread",
    "gos": "beans",
    "lactose": "glass-of-milk",
    "fructose": "honey-pot",
    "sorbitol": "peach",
    "mannitol": "brown-mushroom",
}


@dataclass(frozen=True)
class Candidate:
    key: str
    kind: Literal["food", "group"]
    name: str
    label: str
    artwork: str
    prior: float
    fodmap_group: FodmapGroup | None = None
    # The groups, tags and sources that include this food.
    broader_keys: frozenset[str] = frozenset()

    @property
    def inline_label(self) -> str:
        """The label within a sentence, where only an acronym keeps its capitals."""
        return self.label if self.label.isupper() else self.label.lower()


def resolve_key(name: str) -> str:
    """Return the key that every spelling of `name` shares."""
    return find_trigger_key(name) or stem_phrase(normalize_phrase(name))


def build_candidate(name: str) -> Candidate:
    """`name` may be a group, a tag, a food, an alias of those, or text that the catalog lacks."""
    catalog = load_catalog()
    key = resolve_key(name)
    if key in catalog.groups:
        return build_group_candidate(catalog.groups[key])
    if key in catalog.tags:
        return build_tag_candidate(catalog.tags[key])
    if key in catalog.foods:
        return build_food_candidate(catalog.foods[key])
    return Candidate(
        key=key,
        kind="food",
        name=name.lower(),
        label=name.capitalize(),
        artwork=UNKNOWN_FOOD_ARTWORK,
        prior=UNKNOWN_FOOD_PRIOR,
    )


def build_group_candidate(group: CatalogGroup) -> Candidate:
    return Candidate(
        key=group.id,
        kind="group",
        name=group.id,
        label=group.label,
        artwork=GROUP_ARTWORK[group.id],
        prior=GROUP_PRIOR,
        fodmap_group=group.id,
    )


def build_tag_candidate(tag: CatalogTag) -> Candidate:
    example = load_catalog().find_food(tag.examples[0])
    return Candidate(
        key=tag.id,
        kind="food",
        name=tag.label.lower(),
        label=tag.label,
        artwork=example.artwork if example else UNKNOWN_FOOD_ARTWORK,
        prior=TAG_PRIOR,
    )


def build_food_candidate(food: Food) -> Candidate:
    # A dish's groups are those of its ingredients, which are candidates themselves.
    groups = () if food.is_dish else food.groups
    return Candidate(
        key=food.name,
        kind="food",
        name=food.name,
        label=food.name.capitalize(),
        artwork=food.artwork,
        prior=get_food_prior(food),
        fodmap_group=groups[0] if groups else None,
        broader_keys=frozenset((*groups, *food.tags, *food.sources)),
    )


def get_food_prior(food: Food) -> float:
    catalog = load_catalog()
    trigger_classes = [*catalog.groups.values(), *catalog.tags.values()]
    if food.is_dish:
        return DISH_PRIOR
    if any(food.name in (entry.examples[0], entry.test_food.name) for entry in trigger_classes):
        return TYPICAL_FOOD_PRIOR
    return FODMAP_OR_TAGGED_FOOD_PRIOR if food.groups or food.tags else OTHER_FOOD_PRIOR
