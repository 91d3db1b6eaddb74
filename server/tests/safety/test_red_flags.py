import re
from itertools import chain
from typing import get_args

import pytest

from lovage.foods.vocabulary import load_english_words, load_food_words
from lovage.safety.red_flags import (
    RULES,
    RedFlag,
    build_red_flag_prompt,
    correct_typo,
    find_red_flags,
)
from tests.shared_fixtures import load_cases


@pytest.mark.parametrize("case", load_cases("red-flags"), ids=lambda case: case["text"])
def test_find_red_flags_returns_expected_flags(case):
    assert find_red_flags(case["text"]) == case["expectedFlags"]


@pytest.mark.parametrize("case", load_cases("red-flag-prompts"))
def test_build_red_flag_prompt_returns_expected_prompt(case):
    assert build_red_flag_prompt(case["flags"]) == case["expectedPrompt"]


def test_correct_typo_changes_no_english_or_food_word():
    words = [word for word in {*load_english_words(), *load_food_words()} if word.isalpha()]

    assert [word for word in words if correct_typo(word) != word] == []


def test_content_defines_every_flag_of_the_api():
    assert tuple(rule.flag for rule in RULES) == get_args(RedFlag)


def test_patterns_use_only_syntax_that_python_and_hermes_share():
    # Named groups, lookbehind, inline flags, possessive quantifiers, {,n} and other escapes.
    unshared_syntax = re.compile(r"\(\?[^:!=]|[*+?}]\+|\{,|\\[^bdw]")
    sources = [
        pattern.pattern
        for rule in RULES
        for pattern in chain(rule.patterns, rule.ignored_patterns, *rule.pattern_pairs)
    ]

    assert [source for source in sources if unshared_syntax.search(source)] == []
