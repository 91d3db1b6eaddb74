"""The nearest-toilet query, on PostgreSQL's built-in index of points."""

from typing import NamedTuple

from sqlalchemy import func, select

from lovage.database import db
from lovage.toilets.geometry import (
    Position,
    build_bounding_filter,
    build_distance_expression,
)
from lovage.toilets.models import Toilet

COVERAGE_RADIUS_METERS = 25_000

# The expression of ix_toilets_point.
TOILET_POINT = func.point(Toilet.lng, Toilet.lat)


class ToiletDistance(NamedTuple):
    toilet: Toilet
    distance_meters: float


def find_nearest_toilets(
    origin: Position, radius_meters: float, limit: int
) -> list[ToiletDistance]:
    """Return the `limit` toilets nearest to `origin` within `radius_meters`, nearest first.

    The index orders points by planar distance in degrees, which is not their order on a sphere.
    However, the farthest of its first `limit` points is an upper bound on the distance of every
    result, so the exact query reads few rows at any density.
    """
    distance = build_distance_expression(Toilet.lat, Toilet.lng, origin.lat, origin.lng)
    planar_distance = TOILET_POINT.op("<->")(func.point(origin.lng, origin.lat))
    sample = db.session.scalars(select(distance).order_by(planar_distance).limit(limit)).all()
    upper_bound = min(radius_meters, max(sample)) if len(sample) == limit else radius_meters

    rows = db.session.execute(
        select(Toilet, distance.label("distance"))
        .where(build_bounding_filter(TOILET_POINT, origin, upper_bound), distance <= radius_meters)
        .order_by("distance", Toilet.id)
        .limit(limit)
    )
    return [ToiletDistance(*row) for row in rows]


def is_in_coverage(position: Position) -> bool:
    return bool(find_nearest_toilets(position, COVERAGE_RADIUS_METERS, limit=1))
