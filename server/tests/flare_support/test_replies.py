import re
from pathlib import Path

import pytest

from benchmarks.voice_cases import read_cases
from lovage.clock import get_current_time
from lovage.content import CONTENT_DIRECTORY
from lovage.flare_support.context import FlareContext, RunningExperiment
from lovage.flare_support.replies import compose_first_reply, compose_reply
from lovage.flare_support.wording import COMMON_TEXT
from lovage.journal.models import Flare
from lovage.triggers.models import Trigger
from tests.flare_support.conversation_client import CLINICIAN_LINE

MESSAGES = [case["text"] for case in read_cases(Path(__file__).with_name("intent_cases.csv"))]


def build_context(trigger_names=(), experiment=None, severity=5):
    flare = Flare(
        started_at=get_current_time(), utc_offset_minutes=0, severity=severity, symptoms=["pain"]
    )
    triggers = [Trigger(name=name) for name in trigger_names]
    return FlareContext(
        flare,
        is_recent=True,
        meals=[],
        stress_level=None,
        avoided_triggers=triggers,
        experiment=experiment,
    )


def list_reply_texts(messages, **context_fields):
    context = build_context(**context_fields)
    texts = []
    for message in messages:
        texts.append(compose_reply(context, message, "\n".join(texts)).text)
    return texts


def test_clinician_line_ends_every_reply():
    texts = [compose_first_reply(build_context()).text, *list_reply_texts([*MESSAGES, "fever"])]

    assert {text.split("\n\n")[-1] for text in texts} == {CLINICIAN_LINE}


def test_replies_have_at_most_90_words():
    assert max(len(text.split()) for text in list_reply_texts(MESSAGES)) <= 90


@pytest.mark.parametrize("message", ["It hurts", "What can I eat?", "Why now?", "qwerty"])
def test_repeated_message_gets_20_different_replies(message):
    assert len(set(list_reply_texts([message] * 20))) == 20


@pytest.mark.parametrize(
    "message", ["no blood in my stool", "cramps and a fever", "I fainted and I want to die"]
)
def test_red_flag_prompt_leads_every_reply_to_a_red_flag(message):
    assert all(text.startswith("If you have") for text in list_reply_texts([message] * 5))


def test_self_harm_gets_crisis_help_every_time():
    texts = list_reply_texts(["the pain is so bad I want to kill myself"] * 10)

    assert all("crisis line" in text and "emergency number" in text for text in texts)


def test_unrecognised_message_gets_an_admission_and_choices():
    reply = compose_reply(build_context(), "what is the capital of Peru", history="")

    assert reply.text.startswith("Sorry, I didn’t understand that.")
    assert "What can I eat?" in reply.quick_replies


def test_food_suggestions_omit_triggers_and_the_experiment_food():
    experiment = RunningExperiment(Trigger(name="egg"), day_index=2)

    [text] = list_reply_texts(["What can I eat?"], trigger_names=["rice"], experiment=experiment)

    assert "perhaps chicken, potatoes or carrots" in text


@pytest.mark.parametrize("message", ["can I eat pizza?", "is a latte ok"])
def test_named_food_is_checked_against_triggers(message):
    [text] = list_reply_texts([message], trigger_names=["dairy"])

    assert "you’re avoiding dairy" in text


def test_severe_flare_during_reintroduction_offers_to_end_the_experiment():
    experiment = RunningExperiment(Trigger(name="milk"), day_index=4)

    reply = compose_first_reply(build_context(experiment=experiment, severity=8))

    assert "end the experiment" in reply.text


def test_content_has_no_dose_or_diagnostic_wording():
    paths = (CONTENT_DIRECTORY / "flare_support").rglob("*.yaml")
    content = " ".join(path.read_text(encoding="utf-8") for path in paths)

    assert re.findall(r"\d ?(?:mg|ml|tablets?)\b|You(?: are|’re) (?:intol|allerg)", content) == []


def test_urgent_red_flag_replaces_self_care_advice():
    [text] = list_reply_texts(["I can't keep water down"])

    assert text.split("\n\n")[1:-1] == COMMON_TEXT["after_red_flag"][:1]


def test_red_flag_replaces_reassurance():
    [text] = list_reply_texts(["feeling better, though there was blood"])

    assert text.split("\n\n")[1:-1] == COMMON_TEXT["after_red_flag"][:1]


@pytest.mark.parametrize(
    ("message", "expected_text"),
    [("I want to die", "crisis line"), ("I fainted", "medical care"), ("I'm pregnant", "midwife")],
)
def test_next_reply_repeats_the_advice_to_get_help(message, expected_text):
    texts = list_reply_texts([message, "I'm fine now"])

    assert expected_text in texts[1]


def test_urgent_red_flag_offers_no_quick_replies():
    assert compose_reply(build_context(), "I fainted", history="").quick_replies == []


def test_unrecognised_message_gets_the_list_of_red_flags():
    [text] = list_reply_texts(["it looked like a crime scene"])

    assert "Blood, black stools" in text


def test_no_food_is_suggested_after_an_allergy():
    texts = list_reply_texts(["I'm allergic to eggs", "What can I eat?"])

    assert "eggs" not in texts[1]


def test_misspelt_food_is_checked_against_triggers():
    [text] = list_reply_texts(["can I have rice and garlik"], trigger_names=["garlic"])

    assert text.startswith("The garlic may not sit well")
