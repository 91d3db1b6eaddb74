"""Resolving what a meal or a menu item contains. contents.ts has the same rules."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from typing import get_args

from lovage.foods.catalog import Food, load_catalog
from lovage.foods.mentions import Term, parse_terms
from lovage.foods.omissions import list_stated_foods
from lovage.foods.schemas import TriggerTag
from lovage.foods.words import normalize_phrase, stem_phrase
from lovage.schemas import FodmapGroup

LINE_BREAK = Term("\n", food=None, negation=None)


@dataclass(frozen=True)
class Contents:
    # The foods and dishes that the text names.
    stated_foods: tuple[Food, ...]
    # The other ingredients of those dishes, including each sauce and what it is made with.
    usual_foods: tuple[Food, ...]
    # Both of the above, and their sources.
    foods: tuple[Food, ...]
    # A source adds no group or tag: lactose-free milk is milk, but has no lactose.
    groups: tuple[FodmapGroup, ...]
    tags: tuple[TriggerTag, ...]
    # The ingredients in which no catalog phrase was found, as given.
    unknown_ingredients: tuple[str, ...]
    # The stems of the words that are neither negated nor excluded, for free-text triggers.
    stemmed_text: str


def resolve_contents(
    name: str, ingredients: Sequence[str] = (), excluded_ingredients: Sequence[str] = ()
) -> Contents:
    """`excluded_ingredients` are removed from `name` and from dishes, not from `ingredients`."""
    catalog = load_catalog()
    excluded_phrases = [normalize_phrase(text) for text in excluded_ingredients]
    excluded_keys = {catalog.phrases.get(phrase, phrase) for phrase in excluded_phrases}
    name_terms = [term for term in parse_terms(name) if not is_excluded(term, excluded_keys)]
    terms_by_ingredient = {text: parse_terms(text) for text in ingredients}
    ingredient_terms = [
        term for terms in terms_by_ingredient.values() for term in (LINE_BREAK, *terms)
    ]
    all_terms = name_terms + ingredient_terms

    stated_foods, usual_foods = expand_terms(all_terms, excluded_keys)
    present_foods = stated_foods + usual_foods
    sources = [catalog.foods[source] for food in present_foods for source in food.sources]
    # A group or tag id in the text counts too: "spicy chicken".
    keys = {term.text for term in all_terms if not term.negation} | list_class_ids(present_foods)
    stated_names = {food.name for food in stated_foods}
    return Contents(
        stated_foods=deduplicate_foods(stated_foods),
        usual_foods=deduplicate_foods(
            food for food in usual_foods if food.name not in stated_names
        ),
        foods=deduplicate_foods(present_foods + sources),
        groups=tuple(group for group in get_args(FodmapGroup) if group in keys),
        tags=tuple(tag for tag in get_args(TriggerTag) if tag in keys),
        unknown_ingredients=tuple(
            text
            for text, terms in terms_by_ingredient.items()
            if not any(term.food or term.negation for term in terms)
        ),
        stemmed_text=stem_terms(name_terms, excluded_phrases) + stem_terms(ingredient_terms),
    )


def expand_terms(terms: list[Term], excluded_keys: set[str]) -> tuple[list[Food], list[Food]]:
    """Return the stated foods of `terms`, and the usual ingredients of those that are dishes."""
    stated_foods: list[Food] = []
    usual_foods: list[Food] = []
    for stated in list_stated_foods(terms):
        removed_keys = excluded_keys | stated.omitted_keys | stated.free_from_keys
        if stated.food.is_dish:
            dish, *parts = expand_dish(stated.food, removed_keys, stated.replaced_names)
            stated_foods.append(dish)
            usual_foods += parts
        else:
            stated_foods.append(build_free_from_variant(stated.food, stated.free_from_keys))
    return stated_foods, usual_foods


def list_keys(food: Food) -> set[str]:
    """Return the food names, group ids and tag ids that refer to `food`."""
    return {food.name, *food.sources, *food.groups, *food.tags}


def is_excluded(term: Term, excluded_keys: set[str]) -> bool:
    key = term.food.name if term.food else term.text
    return key in excluded_keys and not term.negation


def expand_dish(dish: Food, removed_keys: set[str], replaced_names: set[str]) -> Iterator[Food]:
    """Yield `dish`, then its remaining ingredients, depth first.

    A yielded dish has only its own tags, so that a removed ingredient leaves no group behind.
    """
    ingredients = [load_catalog().foods[name] for name in dish.ingredients]
    dropped_tags = removed_keys.union(*(ingredient.tags for ingredient in ingredients))
    own_tags = tuple(tag for tag in dish.tags if tag not in dropped_tags)
    yield dish.model_copy(update={"groups": (), "tags": own_tags})
    for food in ingredients:
        if food.name in replaced_names or is_kind_of(food, removed_keys):
            continue
        if food.is_dish:
            yield from expand_dish(food, removed_keys, replaced_names)
        elif removed_keys.isdisjoint(food.tags):
            yield build_free_from_variant(food, removed_keys)


def is_kind_of(food: Food, names: set[str]) -> bool:
    """Follow first sources only: a sausage is a kind of pork, and merely contains onion."""
    if food.name in names:
        return True
    return bool(food.sources) and is_kind_of(load_catalog().foods[food.sources[0]], names)


def build_free_from_variant(food: Food, keys: set[str]) -> Food:
    """Return `food` without `keys`: a gluten-free bagel has no wheat, and so no fructans."""
    if keys.isdisjoint(list_keys(food)):
        return food
    sources = [load_catalog().foods[name] for name in food.sources]
    kept = [source for source in sources if keys.isdisjoint(list_keys(source) - {*source.groups})]
    removed_ids = keys | (list_class_ids(sources) - list_class_ids(kept))
    if "dairy" in keys:
        removed_ids.add("lactose")
    groups = tuple(group for group in food.groups if group not in removed_ids)
    return food.model_copy(
        update={
            "level": food.level if groups else "low",
            "groups": groups,
            "tags": tuple(tag for tag in food.tags if tag not in removed_ids),
            "sources": tuple(source.name for source in kept),
        }
    )


def list_class_ids(foods: Iterable[Food]) -> set[str]:
    return {class_id for food in foods for class_id in food.groups + food.tags}


def deduplicate_foods(foods: Iterable[Food]) -> tuple[Food, ...]:
    """Keep one food of each name: of two variants, the one with more groups."""
    food_by_name: dict[str, Food] = {}
    for food in foods:
        if len(food.groups) > len(food_by_name.setdefault(food.name, food).groups):
            food_by_name[food.name] = food
    return tuple(food_by_name.values())


def stem_terms(terms: Sequence[Term], excluded_phrases: Sequence[str] = ()) -> str:
    """Return the stems of `terms` between spaces, with "|" for what is negated or excluded."""
    stems = ["|" if term.negation else stem_phrase(term.text) for term in terms]
    text = f" {' '.join(stems)} "
    for phrase in excluded_phrases:
        text = text.replace(f" {stem_phrase(phrase)} ", " | ")
    return text
