"""Parsers of WGS 84 coordinates. Each raises ValueError with the cause."""

import re
from typing import NamedTuple

from lovage.toilets.geometry import Position, round_position

ASCII_PUNCTUATION = str.maketrans("−–－．", "---.")
NUMBER = r"[-+]?\d{1,9}(?:\.\d+)?(?:e[-+]?\d+)?"
DECIMAL_PATTERN = re.compile(r"[-+]?(\d+(\.\d*)?|\.\d+)(E[-+]?\d+)?")
HEMISPHERE_PATTERN = re.compile(
    r"(?P<degrees>\d+(\.\d+)?)(°((?P<minutes>\d+(\.\d+)?)['′’]"
    r"((?P<seconds>\d+(\.\d+)?)[\"″”])?)?)?(?P<hemisphere>[NSEW])"
)
WKT_PATTERN = re.compile(
    rf"(SRID=\d+;)?(MULTI)?POINT[ Z]*\([ (]*(?P<lng>{NUMBER}) +(?P<lat>{NUMBER})", re.IGNORECASE
)
GEOJSON_PATTERN = re.compile(
    rf"(^|coordinates\W{{1,3}})[\s\[]{{0,40}}\[\s*(?P<lng>{NUMBER})\s*,\s*(?P<lat>{NUMBER})",
    re.IGNORECASE,
)
PAIR_PATTERN = re.compile(
    rf"(^|\()\s*(?P<first>{NUMBER})\s*[,;]\s*(?P<second>{NUMBER})\s*\)?$", re.IGNORECASE
)


class Axis(NamedTuple):
    name: str
    max_degrees: int
    hemisphere_signs: dict[str, int]


LATITUDE = Axis("latitude", 90, {"N": 1, "S": -1})
LONGITUDE = Axis("longitude", 180, {"E": 1, "W": -1})


def parse_degrees(value: str, axis: Axis) -> float:
    """Parse forms such as `-33.86`, `-33,86`, `33.86 S` and `33°51'36"S`."""
    text = "".join(value.split()).upper().translate(ASCII_PUNCTUATION).replace(",", ".").rstrip("°")
    if not text:
        raise ValueError(f"{axis.name} is empty")
    match = HEMISPHERE_PATTERN.fullmatch(text)
    if DECIMAL_PATTERN.fullmatch(text):
        degrees = float(text)
    elif match and match["hemisphere"] in axis.hemisphere_signs:
        minutes = float(match["minutes"] or 0) + float(match["seconds"] or 0) / 60
        sign = axis.hemisphere_signs[match["hemisphere"]]
        degrees = sign * (float(match["degrees"]) + minutes / 60)
    else:
        raise ValueError(f"{axis.name} must be a number of degrees, got {value[:40]!r}")
    if abs(degrees) > axis.max_degrees:
        bounds = f"-{axis.max_degrees} and {axis.max_degrees}"
        raise ValueError(f"{axis.name} must be between {bounds} (WGS 84), got {value[:40]!r}")
    return degrees


def parse_position(lat: str, lng: str) -> Position:
    position = round_position(Position(parse_degrees(lat, LATITUDE), parse_degrees(lng, LONGITUDE)))
    if position == (0, 0):
        raise ValueError("latitude and longitude are both 0, a placeholder for a missing position")
    return position


def parse_point(value: str, is_lng_first: bool = False) -> Position:
    """Parse WKT's `POINT (lng lat)`, GeoJSON's `[lng, lat]` or a pair ordered by `is_lng_first`."""
    text = value.strip().translate(ASCII_PUNCTUATION)
    if match := WKT_PATTERN.match(text) or GEOJSON_PATTERN.search(text):
        return parse_position(match["lat"], match["lng"])
    # Two integers are text, as in "Platforms (1, 2)", or one number with a decimal comma.
    if (match := PAIR_PATTERN.search(text)) and "." in match[0]:
        first, second = match["first"], match["second"]
        return parse_position(second, first) if is_lng_first else parse_position(first, second)
    raise ValueError(f"position must be 'lat, lng', a WKT point or GeoJSON, got {value[:40]!r}")
