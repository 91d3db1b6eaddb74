"""Small numbers, which a speech recogniser writes as digits or as words."""

import re

ONES = "one|two|three|four|five|six|seven|eight|nine"
TEENS = "ten|eleven|twelve|thirteen|fourteen|fifteen|sixteen|seventeen|eighteen|nineteen"
MINUTE_TENS = "twenty|thirty|forty|fifty"
TENS = f"{MINUTE_TENS}|sixty|seventy|eighty|ninety"

NUMBER = rf"(?:\d{{1,3}}|(?:{TENS})(?: (?:{ONES}))?|{TEENS}|{ONES})"
ONE_TO_TEN = rf"(?:10|[1-9]|ten|{ONES})"

WORD_VALUES = {
    "oh": 0,
    "o": 0,
    **{word: value for value, word in enumerate(f"{ONES}|{TEENS}".split("|"), start=1)},
    **{word: value * 10 for value, word in enumerate(TENS.split("|"), start=2)},
}


def parse_number(text: str) -> int:
    """Return the value of lower-case `text`, such as "7", "oh five" or "forty-five"."""
    return sum(
        int(word) if word.isdecimal() else WORD_VALUES[word] for word in re.split("[ -]", text)
    )
