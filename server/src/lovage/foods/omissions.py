"""Deciding which foods a negation or a substitute applies to. omissions.ts has the same rules."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import get_args

from lovage.foods.catalog import Food
from lovage.foods.mentions import Term
from lovage.foods.words import CLAUSE_SEPARATORS, includes_phrase
from lovage.schemas import FodmapGroup

# These end the noun phrase that "gluten-free" describes.
PHRASE_SEPARATORS = CLAUSE_SEPARATORS | {"and", "or", "with", "w", "on", "in", "plus", "then"}
# A clause with one of these offers a change and does not state it: "gluten-free on request".
OFFER_WORDS = frozenset({"available", "option", "options", "optional", "request", "ask", "can"})
# Each diet omits these keys from the noun phrase that it describes: "vegan lasagne".
DIET_OMISSIONS = {
    "vegan": ("meat", "seafood", "egg", "dairy", "honey"),
    "vegetarian": ("meat", "seafood"),
    "low fodmap": ("onion", "garlic", "wheat", *get_args(FodmapGroup)),
}


@dataclass
class StatedFood:
    """A food that the text names, and what the text leaves out of it."""

    food: Food
    text: str
    term_index: int
    clause_index: int
    # Each set has food names, group ids and tag ids.
    # "no onion": removed from a dish's usual ingredients.
    omitted_keys: set[str] = field(default_factory=set)
    # "gluten-free": also removed from the food itself.
    free_from_keys: set[str] = field(default_factory=set)
    # "with oat milk": the usual ingredients that a substitute replaces, by exact name.
    replaced_names: set[str] = field(default_factory=set)


def list_stated_foods(terms: Sequence[Term]) -> list[StatedFood]:
    clause_indexes = list_clause_indexes(terms)
    offer_clauses = {
        clause_indexes[index] for index, term in enumerate(terms) if term.text in OFFER_WORDS
    }
    stated_foods = [
        StatedFood(term.food, term.text, index, clause_indexes[index])
        for index, term in enumerate(terms)
        if term.food and not term.negation
    ]
    for index, term in enumerate(terms):
        if clause_indexes[index] in offer_clauses:
            continue
        if term.negation or (term.food and term.food.replaces):
            others = [stated for stated in stated_foods if stated.term_index != index]
            is_prefix = term.negation == "prefix"
            described = [] if is_prefix else list_described_foods(terms, index, others)
            targets = described or list_foods_in_scope(index, clause_indexes[index], others)
            apply_change(term, targets)
        elif diet_keys := find_diet_omissions(terms, index):
            for stated in list_described_foods(terms, index, stated_foods):
                stated.free_from_keys.update(diet_keys)
    return stated_foods


def list_clause_indexes(terms: Sequence[Term]) -> list[int]:
    clause_indexes = []
    clause_index = 0
    for term in terms:
        clause_index += term.text in CLAUSE_SEPARATORS
        clause_indexes.append(clause_index)
    return clause_indexes


def find_diet_omissions(terms: Sequence[Term], index: int) -> tuple[str, ...] | None:
    """Return the keys of the diet whose one-word or two-word name ends at `index`."""
    text = terms[index].text
    previous_text = terms[index - 1].text if index > 0 else ""
    return DIET_OMISSIONS.get(text) or DIET_OMISSIONS.get(f"{previous_text} {text}")


def list_described_foods(
    terms: Sequence[Term], start: int, candidates: list[StatedFood]
) -> list[StatedFood]:
    """Return the `candidates` in the noun phrase that the term at `start` describes."""
    # In "gluten and dairy free", the "and" does not end the phrase.
    has_shared_suffix = start + 2 < len(terms) and terms[start + 2].negation == "suffix"
    end = start + 2 if has_shared_suffix else start
    while end < len(terms) and terms[end].text not in PHRASE_SEPARATORS:
        end += 1
    return [stated for stated in candidates if start < stated.term_index < end]


def list_foods_in_scope(
    term_index: int, clause_index: int, candidates: list[StatedFood]
) -> list[StatedFood]:
    """Prefer the `candidates` before the term in its clause, then the clause, then earlier ones."""
    in_clause = [stated for stated in candidates if stated.clause_index == clause_index]
    return (
        [stated for stated in in_clause if stated.term_index < term_index]
        or in_clause
        or [stated for stated in candidates if stated.clause_index < clause_index]
        or candidates
    )


def apply_change(term: Term, targets: list[StatedFood]) -> None:
    key = term.food.name if term.food else term.text
    for target in targets:
        if term.negation == "suffix":
            target.free_from_keys.add(key)
        elif term.negation == "prefix":
            # "Burger and onion rings, no onion" leaves the onion in the rings.
            if not includes_phrase(target.text, term.text):
                target.omitted_keys.add(key)
        elif term.food:
            target.replaced_names.update(term.food.replaces)
