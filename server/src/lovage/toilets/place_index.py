"""Writes the places table, which place_search reads."""

from collections.abc import Iterable, Sequence
from typing import NamedTuple

from sqlalchemy import func, select, true

from lovage.database import db
from lovage.toilets.bulk_insert import copy_rows
from lovage.toilets.geometry import build_distance_expression
from lovage.toilets.models import Place, Toilet
from lovage.toilets.normalization import normalize_text

# The index orders by planar distance, so its first few localities are sorted again on the sphere.
LOCALITY_CANDIDATE_COUNT = 5
MAX_LOCALITY_DISTANCE_METERS = 50_000

COLUMN_NAMES = (
    *("name", "lat", "lng", "region", "country", "locality", "toilet_id", "population"),
    *("search_name", "search_aliases", "search_context"),
)


class PlaceRecord(NamedTuple):
    name: str
    lat: float
    lng: float
    region: str | None = None
    country: str | None = None
    locality: str | None = None
    toilet_id: str | None = None
    population: int = 0
    aliases: Sequence[str] = ()


def build_place_row(place: PlaceRecord) -> list[object]:
    """Return the values of COLUMN_NAMES."""
    *stored_values, _aliases = place
    search_aliases = f"|{'|'.join(map(normalize_text, place.aliases))}|"
    context = " ".join(filter(None, [place.locality, place.region, place.country]))
    return [*stored_values, normalize_text(place.name), search_aliases, normalize_text(context)]


def insert_places(places: Iterable[PlaceRecord]) -> None:
    copy_rows(Place.__tablename__, COLUMN_NAMES, map(build_place_row, places))


def index_named_toilets() -> None:
    """Add a place for each named toilet that has none, with its nearest locality as context."""
    candidates = (
        select(Place.name, Place.region, Place.country, Place.lat, Place.lng)
        .where(Place.toilet_id.is_(None))
        .order_by(func.point(Place.lng, Place.lat).op("<->")(func.point(Toilet.lng, Toilet.lat)))
        .limit(LOCALITY_CANDIDATE_COUNT)
        .correlate(Toilet)
        .subquery()
    )
    distance = build_distance_expression(candidates.c.lat, candidates.c.lng, Toilet.lat, Toilet.lng)
    nearest = (
        select(candidates.c.name.label("locality"), candidates.c.region, candidates.c.country)
        .where(distance <= MAX_LOCALITY_DISTANCE_METERS)
        .order_by(distance)
        .limit(1)
        .correlate(Toilet)
        .lateral()
    )
    is_indexed = select(Place.id).where(Place.toilet_id == Toilet.id).exists()
    rows = db.session.execute(
        select(Toilet.id.label("toilet_id"), Toilet.name, Toilet.lat, Toilet.lng, nearest)
        .outerjoin_from(Toilet, nearest, true())
        .where(Toilet.name.is_not(None), ~is_indexed)
    )
    insert_places([PlaceRecord(**row._asdict()) for row in rows])
