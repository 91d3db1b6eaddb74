from pathlib import Path

import pytest

from benchmarks.voice_cases import read_cases
from lovage.flare_support.intents import INTENTS, find_intents

CASES = read_cases(Path(__file__).with_name("intent_cases.csv"))


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["text"])
def test_find_intents_returns_expected_ids(case):
    assert [intent.id for intent in find_intents(case["text"])] == case["intent_ids"].split()


@pytest.mark.parametrize("intent_id", [key for key in INTENTS if INTENTS[key].quick_reply])
def test_quick_reply_selects_its_own_intent(intent_id):
    assert [intent.id for intent in find_intents(INTENTS[intent_id].quick_reply)] == [intent_id]


def test_every_follow_up_has_a_quick_reply():
    follow_up_ids = {intent_id for intent in INTENTS.values() for intent_id in intent.follow_ups}

    assert [intent_id for intent_id in follow_up_ids if not INTENTS[intent_id].quick_reply] == []


def test_every_intent_has_a_passage_that_needs_no_fact():
    intents = INTENTS.values()

    assert [intent.id for intent in intents if all("{" in text for text in intent.passages)] == []
