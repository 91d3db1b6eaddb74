"""Finds the parts of a spoken time in lower-case text: duration, day, period and clock time."""

import re
from dataclasses import dataclass
from datetime import time, timedelta

from lovage.phrases import compile_phrases
from lovage.voice.numbers import MINUTE_TENS, NUMBER, ONES, TEENS, parse_number

WEEKDAYS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"]
MEAL_TIMES = {
    "morning tea|smoko|elevenses": time(10, 30),
    "afternoon tea|arvo tea": time(15, 30),
    "breakfast|brekkie|brekky|brekkers": time(8),
    "brunch": time(11),
    "lunch": time(13),
    "dinner|supper|evening meal|(?<=for )tea|(?<=for my )tea|tea(?= ?time)": time(19),
}
PERIOD_TIMES = {
    "(?:in )?the (?:middle of the night|early hours)|(?:in|during) the night": time(3),
    "overnight(?! oats)": time(3),
    "morning|first thing|all day(?! breakfast)": time(8),
    "afternoon|arvo": time(15),
    "evening": time(19),
    "night(?!'s)|nights(?= ago)|tonight": time(20),
    "bed ?time|before bed": time(22),
}
VAGUE_AMOUNTS = {"three quarters": 0.75, "quarter": 0.25, "half": 0.5, "couple": 2, "few": 3}
UNIT_DURATIONS = {
    "m": timedelta(minutes=1),
    "h": timedelta(hours=1),
    "d": timedelta(days=1),
    "n": timedelta(days=1),
    "w": timedelta(weeks=1),
}
NAMED_MINUTES = {"half": 30, "quarter": 15}

TERMS = {
    "number": NUMBER,
    "meal": "|".join(MEAL_TIMES),
    "weekday": "|".join(WEEKDAYS),
    "roughly": "about|around|round about|roughly|like|maybe|nearly|almost|over|approximately",
    "hour": rf"2[0-3]|[01]?\d|{TEENS}|{ONES}",
    "minute": rf"[0-5]\d|(?:oh|o) (?:{ONES})|(?:{MINUTE_TENS})(?: (?:{ONES}))?|{TEENS}",
    "meridiem": r"[ap]\.? ?m\b\.?",
    # What follows a number that is a time. "About two" followed by a noun is a quantity.
    "time_end": r"$|[,.;!?](?!\d)| (?:i|we|and|but|then|this|last|yesterday|today|in|on|at|for"
    r"|with|had|ate|after|to|till|until)\b",
}
DURATION_SOURCE = (
    r"(?:<roughly> )?(?:(?P<decimal>\d\.\d\d?)|(?P<count><number>)"
    rf"|(?:a )?(?P<vague>{'|'.join(VAGUE_AMOUNTS)})(?: of)?(?: an?)?|an?|last|past)"
    r"(?P<half_before> and a half)? ?(?P<unit>minute|min|hour|hr|day|night|week)s?"
    r"(?:(?P<half_after> and a half)|(?: and)? (?P<minutes><number>) min(?:ute)?s?)?"
)
CLOCK_SOURCE = r"(?P<hour><hour>)(?:[:.]? ?(?P<minute><minute>))?"
CLOCK_SUFFIX_SOURCE = r"(?: ?o' ?clock)?(?: ?(?P<meridiem><meridiem>))?(?: ?ish)?"

ELAPSED_PATTERN = compile_phrases(f"{DURATION_SOURCE}(?: or so)? (?:ago|back|earlier)", terms=TERMS)
ONGOING_PATTERN = compile_phrases(
    f"(?:for|in|it's been) (?:the )?(?:last |past )?{DURATION_SOURCE}", terms=TERMS
)
# "Leftovers from last night" and "yesterday's soup" date the cooking and not the meal.
DAY_PATTERN = compile_phrases(
    r"(?P<two_days_ago>(?:the )?(?:day before yesterday|night before last))",
    r"(?<!leftovers from )(?P<yesterday>yesterday|last (?:night|evening))"
    r"(?:'s(?= <meal>)|(?!'s\b))",
    r"(?:on|last|since) (?P<weekday><weekday>)",
    r"(?P<weekday_with_period><weekday>)(?= (?:morning|afternoon|arvo|evening|night|at)\b)",
    terms=TERMS,
)
TODAY_PATTERN = compile_phrases(
    "(?:today|tonight)(?:'s)?", "this(?= (?:morning|afternoon|arvo|evening|lunch))"
)
NOW_PATTERN = compile_phrases(
    "just (?:now|had|ate|eaten|finished|started)|right now|(?:i'm|am) (?:having|eating)"
)
MEAL_PATTERN = compile_phrases(
    "(?:(?P<preposition>for|at|after|before|since|during|with|around|as) )?"
    "(?:(?:my|our|an?) )?(?:(?:late|early|quick|light|big) )?(?P<meal><meal>)(?: ?time)?",
    terms=TERMS,
)
PERIOD_PATTERN = compile_phrases(*PERIOD_TIMES)
NAMED_TIME_PATTERN = compile_phrases("(?:12 |twelve )?(?:noon|mid ?day|(?P<midnight>midnight))")
CLOCK_PATTERNS = [
    compile_phrases(source + CLOCK_SUFFIX_SOURCE, terms=TERMS)
    for source in (
        r"(?:a )?(?P<offset>half|quarter|twenty five|twenty|ten|five|25|20|10|5"
        r"|<number>(?= minutes))(?: minutes)? (?P<direction>past|after|to|till?) (?P<hour><hour>)"
        r"(?! (?:times|minutes))",
        r"(?P<offset>half) (?P<hour><hour>)(?=<time_end>| ?ish)",
        rf"{CLOCK_SOURCE}(?= ?(?:<meridiem>|o' ?clock|ish\b))",
        r"(?P<hour><hour>):(?P<minute>[0-5]\d)",
        rf"(?:at|since|started|began) (?:<roughly> )?{CLOCK_SOURCE}(?! (?:guys|times|minutes))",
        rf"(?:<roughly>|from|after|before) {CLOCK_SOURCE}(?=<time_end>)",
        rf"{CLOCK_SOURCE}(?= in the (?:morning|afternoon|arvo|evening))",
    )
]


@dataclass(frozen=True)
class Period:
    """A meal or a part of the day."""

    default_time: time
    is_after_meal: bool = False


def parse_duration(match: re.Match[str]) -> timedelta:
    amount: float
    if match["decimal"]:
        amount = float(match["decimal"])
    elif match["count"]:
        amount = parse_number(match["count"])
    else:
        amount = VAGUE_AMOUNTS[match["vague"].replace("-", " ")] if match["vague"] else 1
    if match["half_before"] or match["half_after"]:
        amount += 0.5
    extra_minutes = parse_number(match["minutes"] or "0")
    return amount * UNIT_DURATIONS[match["unit"][0]] + timedelta(minutes=extra_minutes)


def find_elapsed_time(text: str, is_ongoing: bool) -> timedelta | None:
    """Read "two hours ago" and, if `is_ongoing`, "for two hours"."""
    match = ELAPSED_PATTERN.search(text) or (ONGOING_PATTERN.search(text) if is_ongoing else None)
    return parse_duration(match) if match else None


def find_days_ago(text: str, current_weekday: int) -> int | None:
    match = DAY_PATTERN.search(text)
    if match is None:
        return None
    if weekday := match["weekday"] or match["weekday_with_period"]:
        return (current_weekday - WEEKDAYS.index(weekday)) % 7 or 7
    return 1 if match["yesterday"] else 2


def get_default_time(text: str, start: int, default_times: dict[str, time]) -> time:
    """Return the time of the phrase in `default_times` that begins at index `start` of `text`."""
    return next(
        default_time
        for source, default_time in default_times.items()
        if compile_phrases(f"(?:{source})(?:time)?").match(text, start)
    )


def find_period(text: str) -> Period | None:
    # In "a breakfast burrito for lunch", the meal after the preposition gives the time.
    meals = MEAL_PATTERN.finditer(text)
    if meal := max(meals, key=lambda match: bool(match["preposition"]), default=None):
        default_time = get_default_time(text, meal.start("meal"), MEAL_TIMES)
        return Period(default_time, is_after_meal=meal["preposition"] == "after")
    if period := PERIOD_PATTERN.search(text):
        return Period(get_default_time(text, period.start(), PERIOD_TIMES))
    return None


def list_possible_hours(spoken_hour: str, meridiem: str | None) -> list[int]:
    hour = parse_number(spoken_hour)
    if meridiem and hour <= 12:
        return [hour % 12 + (12 if meridiem.startswith("p") else 0)]
    if hour > 12 or spoken_hour.startswith("0"):
        return [hour]
    return [hour % 12, hour % 12 + 12]


def find_clock_times(text: str) -> list[time]:
    """Return each reading of the clock time in `text`: "at 8" gives 08:00 and 20:00."""
    if named_time := NAMED_TIME_PATTERN.search(text):
        return [time(0 if named_time["midnight"] else 12)]
    match = next(filter(None, (pattern.search(text) for pattern in CLOCK_PATTERNS)), None)
    if match is None:
        return []
    groups = match.groupdict()
    spoken_minutes = groups.get("offset") or groups.get("minute") or "0"
    minutes = NAMED_MINUTES.get(spoken_minutes) or parse_number(spoken_minutes)
    if groups.get("direction") in ("to", "til", "till"):
        minutes = -minutes
    hours = list_possible_hours(match["hour"], match["meridiem"])
    return [time((hour + minutes // 60) % 24, minutes % 60) for hour in hours]
