"""Composes replies from the files in content/flare_support."""

from collections.abc import Sequence
from dataclasses import dataclass
from string import Formatter

from lovage.flare_support.context import FlareContext
from lovage.flare_support.food_facts import describe_named_foods, suggest_foods
from lovage.flare_support.intents import INTENTS, Intent, find_intents
from lovage.flare_support.log_facts import (
    SEVERE_SEVERITY,
    describe_experiment,
    describe_meals,
    describe_stress,
    has_high_stress,
)
from lovage.flare_support.schemas import Shortcut
from lovage.flare_support.wording import COMMON_TEXT, choose_least_used
from lovage.phrases import join_words
from lovage.safety.red_flags import (
    RedFlag,
    build_red_flag_prompt,
    find_red_flags,
    has_red_flag_prompt,
    has_urgent_flag,
)

MODERATE_SEVERITY = 4
TIP_COUNT = 3
QUICK_REPLY_COUNT = 4
# Offered after the follow-ups and the flare's own symptoms, until their passages are used up.
DEFAULT_QUICK_REPLY_IDS = (
    "why",
    "food",
    "anxious",
    "drink",
    "at_work",
    "sleep",
    "relaxation",
    "general",
)
PERMANENT_QUICK_REPLY_IDS = ("better", "worse")
FIRST_REPLY_TEXT = COMMON_TEXT["first_reply"]


@dataclass(frozen=True)
class Reply:
    text: str
    red_flags: list[RedFlag]
    is_crisis: bool
    quick_replies: list[str]
    shortcuts: list[Shortcut]


def list_symptom_intents(context: FlareContext) -> list[Intent]:
    return [intent for intent in INTENTS.values() if intent.id in context.flare.symptoms]


def list_quick_replies(context: FlareContext, first_ids: Sequence[str], history: str) -> list[str]:
    """Offer the intents whose last passage is not yet in `history`, from `first_ids` onwards."""
    symptom_ids = [intent.id for intent in list_symptom_intents(context)]
    candidate_ids = [*first_ids, *symptom_ids[:2], *DEFAULT_QUICK_REPLY_IDS, *symptom_ids]
    unused_ids = [
        intent_id
        for intent_id in dict.fromkeys(candidate_ids)
        if INTENTS[intent_id].passages[-1] not in history
    ]
    offered_ids = dict.fromkeys([*unused_ids[:QUICK_REPLY_COUNT], *PERMANENT_QUICK_REPLY_IDS])
    return [INTENTS[intent_id].quick_reply for intent_id in offered_ids]


def join_paragraphs(red_flags: list[RedFlag], paragraphs: Sequence[str]) -> str:
    """Return the reply's text, led by any red-flag prompt and ended by the clinician line."""
    parts = [build_red_flag_prompt(red_flags), *paragraphs, COMMON_TEXT["clinician_line"]]
    return "\n\n".join(filter(None, parts))


def compose_crisis_reply(intent: Intent, red_flags: list[RedFlag], history: str) -> Reply:
    text = join_paragraphs(red_flags, [choose_least_used(intent.passages, history)])
    return Reply(text, red_flags, is_crisis=True, quick_replies=[], shortcuts=[])


def describe_flare(context: FlareContext) -> str:
    flare = context.flare
    if not context.is_recent:
        key = "past"
    elif flare.severity >= SEVERE_SEVERITY:
        key = "severe"
    else:
        key = "moderate" if flare.severity >= MODERATE_SEVERITY else "mild"
    started_at = flare.convert_to_local_time(flare.started_at)
    template: str = FIRST_REPLY_TEXT[key]
    return template.format(
        symptoms=join_words(flare.symptoms) or "a flare",
        severity=flare.severity,
        date=f"{started_at.day} {started_at:%B}",
    )


def describe_tips(context: FlareContext) -> str:
    tips = [intent.tip for intent in list_symptom_intents(context)]
    if has_high_stress(context):
        tips.insert(TIP_COUNT - 1, FIRST_REPLY_TEXT["stress_tip"])
    tips += FIRST_REPLY_TEXT["default_tips"]
    heading = FIRST_REPLY_TEXT["tips_heading" if context.is_recent else "past_tips_heading"]
    return "\n• ".join([heading, *tips[:TIP_COUNT]])


def compose_first_reply(context: FlareContext) -> Reply:
    note = context.flare.note or ""
    red_flags = find_red_flags(note)
    note_intents = find_intents(note)
    if note_intents and note_intents[0].kind == "crisis":
        return compose_crisis_reply(note_intents[0], red_flags, history="")
    paragraphs = [
        describe_flare(context),
        describe_meals(context),
        f"{describe_stress(context)} {describe_experiment(context)}".strip(),
        COMMON_TEXT["after_red_flag"][0] if has_urgent_flag(red_flags) else describe_tips(context),
    ]
    return Reply(
        join_paragraphs(red_flags, paragraphs),
        red_flags,
        is_crisis=False,
        quick_replies=list_quick_replies(context, first_ids=[], history=""),
        shortcuts=["toilets", "meditation"],
    )


def has_answered(intent: Intent, history: str) -> bool:
    return any(passage in history for passage in intent.passages)


def build_facts(context: FlareContext, message: str, history: str) -> dict[str, str]:
    """Return the value of each {name} that a passage may use, or "" where there is none."""
    # The allergen is unknown, so no food is suggested once an allergy has come up.
    food_names = [] if has_answered(INTENTS["allergy"], history) else COMMON_TEXT["gentle_foods"]
    return {
        "symptom_names": join_words(context.flare.symptoms) or "flare",
        "log_summary": f"{describe_meals(context)}\n\n{describe_stress(context)}".strip(),
        "experiment": describe_experiment(context),
        "gentle_foods": suggest_foods(context, food_names),
        "gentle_drinks": suggest_foods(context, COMMON_TEXT["gentle_drinks"]),
        "food_check": describe_named_foods(context, message),
    }


def render_passages(intent: Intent, facts: dict[str, str]) -> list[str]:
    return [
        passage.format_map(facts)
        for passage in intent.passages
        if all(facts[name] for _, name, _, _ in Formatter().parse(passage) if name)
    ]


def answer_intents(intents: list[Intent], facts: dict[str, str], history: str) -> list[str]:
    """Return a paragraph for each of the `intents` that has something left to say."""
    paragraphs: list[str] = []
    for intent in intents:
        used_text = "\n".join([history, *paragraphs])
        passage = choose_least_used(render_passages(intent, facts), used_text)
        if intent.kind != "advice" or passage not in used_text:
            paragraphs.append(passage)
    if paragraphs:
        return paragraphs
    admissions = [line.format(topic=intents[0].topic) for line in COMMON_TEXT["exhausted"]]
    return [combine_lines(admissions, COMMON_TEXT["general_tips"], history)]


def combine_lines(first_lines: list[str], second_lines: list[str], history: str) -> str:
    return f"{choose_least_used(first_lines, history)} {choose_least_used(second_lines, history)}"


def filter_intents(intents: list[Intent], red_flags: list[RedFlag]) -> list[Intent]:
    """Beside a red flag, give no reassurance. Beside an urgent one, give no self-care either."""
    if not red_flags:
        return intents
    if has_urgent_flag(red_flags):
        return []
    return [intent for intent in intents if intent.kind == "advice" and not intent.is_fallback]


def find_reminder(history: str) -> str:
    """Return the next unused reminder of a crisis or a red flag in `history`, or ""."""
    reminders = [
        reminder
        for intent in INTENTS.values()
        for reminder in intent.reminders
        if has_answered(intent, history)
    ]
    if has_red_flag_prompt(history):
        reminders += COMMON_TEXT["red_flag_reminders"]
    return next((reminder for reminder in reminders if reminder not in history), "")


def compose_reply(
    context: FlareContext, message: str, history: str, prompted_flags: Sequence[RedFlag] = ()
) -> Reply:
    """Answer `message`. The earlier replies had the text `history` and raised `prompted_flags`."""
    # The flare's note may have been edited since the first reply.
    note_flags = [
        flag for flag in find_red_flags(context.flare.note or "") if flag not in prompted_flags
    ]
    red_flags = list(dict.fromkeys(find_red_flags(message) + note_flags))
    intents = find_intents(message)
    if intents and intents[0].kind == "crisis":
        return compose_crisis_reply(intents[0], red_flags, history)

    intents = filter_intents(intents, red_flags)
    if intents:
        paragraphs = answer_intents(intents, build_facts(context, message, history), history)
    elif red_flags:
        paragraphs = [choose_least_used(COMMON_TEXT["after_red_flag"], history)]
    else:
        admission = combine_lines(COMMON_TEXT["not_understood"], COMMON_TEXT["choices"], history)
        paragraphs = [admission, COMMON_TEXT["urgent_help_line"]]
    if not red_flags:
        paragraphs.append(find_reminder(history))
    text = join_paragraphs(red_flags, paragraphs)
    follow_up_ids = [intent_id for intent in intents for intent_id in intent.follow_ups]
    quick_replies = list_quick_replies(context, follow_up_ids, f"{history}\n{text}")
    shortcuts = [shortcut for intent in intents for shortcut in intent.shortcuts]
    return Reply(
        text,
        red_flags,
        is_crisis=False,
        quick_replies=[] if has_urgent_flag(red_flags) else quick_replies,
        shortcuts=list(dict.fromkeys(shortcuts)),
    )
