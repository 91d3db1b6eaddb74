"""The meaning of OpenStreetMap's tags, for both of its file formats."""

import math
import re
from collections.abc import Mapping, Sequence
from statistics import fmean

from lovage.toilets.geometry import Position, round_position
from lovage.toilets.readers import values
from lovage.toilets.readers.results import RejectedRow, RowResult, SkippedRow, ToiletRecord

Tags = Mapping[str, str]

LIFECYCLE_KEYS = ("disused", "abandoned", "closed", "demolished")
CLOSED_NAME_PATTERN = re.compile(r"\b(closed|disused)\W*$", re.IGNORECASE)


def get_first_tag(tags: Tags, *keys: str) -> str:
    return next((tags[key] for key in keys if key in tags), "")


def is_closed(tags: Tags) -> bool:
    return (
        any(tags.get(key) == "yes" for key in LIFECYCLE_KEYS)
        or values.is_closed_status(tags.get("operational_status", ""))
        or values.is_closed_hours(tags.get("opening_hours", ""))
        or bool(CLOSED_NAME_PATTERN.search(tags.get("name", "")))
    )


def compute_centroid(vertices: Sequence[Position]) -> Position:
    # A closed way repeats its first vertex.
    distinct_vertices = set(vertices)
    # Average offsets from one vertex, because longitudes wrap at the 180th meridian.
    origin_lng = vertices[0].lng
    lng_offset = fmean(math.remainder(lng - origin_lng, 360) for _, lng in distinct_vertices)
    mean_lat = fmean(lat for lat, _ in distinct_vertices)
    return round_position(Position(mean_lat, math.remainder(origin_lng + lng_offset, 360)))


def convert_element(reference: str, tags: Tags, vertices: Sequence[Position]) -> RowResult:
    """Convert the element that `reference`, such as "node/12", identifies."""
    if tags.get("amenity") != "toilets":
        return SkippedRow("not amenity=toilets")
    access = get_first_tag(tags, "access", "toilets:access")
    if values.is_private_access(access):
        return SkippedRow("private")
    if is_closed(tags):
        return SkippedRow("closed")
    if not vertices:
        return RejectedRow(reference, "the file holds no coordinates for the element")

    position = compute_centroid(vertices)
    fee = values.parse_fee(tags.get("fee", ""))
    charge = values.parse_fee(tags.get("charge", ""))
    if charge.has_fee and fee.has_fee is not False:
        fee = charge
    wheelchair = get_first_tag(tags, "toilets:wheelchair", "wheelchair")
    return ToiletRecord(
        id=f"osm/{reference}",
        lat=position.lat,
        lng=position.lng,
        name=values.parse_name(get_first_tag(tags, "name", "name:en")),
        hours=values.parse_hours(tags.get("opening_hours", "")),
        has_fee=fee.has_fee,
        fee_amount=fee.amount,
        accessibility=values.parse_accessibility(wheelchair),
        is_customers_only=values.is_customer_access(access),
    )
