import pytest

from tests.api_user import get_timestamp
from tests.flare_support.conversation_client import ConversationClient


def get_first_text(user, **flare_fields):
    return ConversationClient(user, **flare_fields).get_reply()["text"]


def create_experiment(user, day_index):
    trigger = user.create_record("triggers", name="milk", status="untested")
    start_date = get_timestamp(days=1 - day_index)[:10]
    user.create_record("experiments", triggerId=trigger["id"], startDate=start_date)


def test_names_symptoms_and_severity(subscriber):
    text = get_first_text(subscriber, severity=7, symptoms=["pain", "bloating"])

    assert "pain and bloating at 7 out of 10" in text


def test_names_a_recent_meal_with_a_trigger(subscriber):
    subscriber.create_record("triggers", name="garlic")
    subscriber.create_record("meals", name="Pesto pasta", eatenAt=get_timestamp(hours=-3))

    assert "Pesto pasta, 3 hours before: garlic" in get_first_text(subscriber)


@pytest.mark.parametrize(
    ("status", "hours", "excluded"),
    [("confirmed", -25, []), ("tolerated", -3, []), ("confirmed", -3, ["garlic"])],
    ids=["older than 24 hours", "tolerated trigger", "excluded ingredient"],
)
def test_omits_an_unrelated_meal(subscriber, status, hours, excluded):
    subscriber.create_record("triggers", name="garlic", status=status)
    eaten_at = get_timestamp(hours=hours)
    subscriber.create_record("meals", name="Pesto", eatenAt=eaten_at, excludedIngredients=excluded)

    assert "Pesto" not in get_first_text(subscriber)


def test_omits_another_users_logs(subscriber, other_user):
    other_user.create_record("meals")

    assert "no meals logged" in get_first_text(subscriber)


def test_past_flare_uses_only_the_meals_before_it(subscriber):
    subscriber.create_record("triggers", name="garlic")
    subscriber.create_record("meals", name="Aioli", eatenAt=get_timestamp(days=-5, hours=-2))
    subscriber.create_record("meals", name="Pesto", eatenAt=get_timestamp(hours=-2))

    text = get_first_text(subscriber, startedAt=get_timestamp(days=-5))

    assert "Aioli" in text
    assert "Pesto" not in text


def test_names_the_latest_stress_level(subscriber):
    subscriber.create_record("stress-entries", level=5, at=get_timestamp(hours=-1))
    subscriber.create_record("stress-entries", level=2, at=get_timestamp(hours=-6))

    assert "stress was 5 out of 5" in get_first_text(subscriber)


def test_names_the_running_experiment(subscriber):
    create_experiment(subscriber, day_index=2)

    assert "day 2 of your milk experiment" in get_first_text(subscriber)


@pytest.mark.parametrize("symptoms", [[], ["gas"], ["pain", "gas", "nausea", "urgency"]])
def test_lists_three_tips(subscriber, symptoms):
    assert get_first_text(subscriber, symptoms=symptoms).count("•") == 3


def test_red_flag_in_the_note_leads_the_reply(subscriber):
    assert get_first_text(subscriber, note="Feverish too").startswith("If you have a fever")


def test_self_harm_in_the_note_gets_crisis_help(subscriber):
    assert "crisis line" in get_first_text(subscriber, note="I want to end my life")


def test_red_flag_added_to_the_note_later_leads_the_next_reply_only(subscriber):
    conversation = ConversationClient(subscriber)
    flare_id = conversation.get_reply()["flareId"]

    subscriber.put_record("flares", flare_id, note="Blood in my stool")

    replies = [conversation.get_reply(text) for text in ("I feel bloated", "What can I eat?")]
    assert [len(reply["redFlags"]) for reply in replies] == [1, 0]
