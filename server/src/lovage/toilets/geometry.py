"""Positions, bounding boxes and distances on a spherical Earth."""

import math
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, func, or_

EARTH_RADIUS_METERS = 6_371_008.8

SqlDegrees = SQLColumnExpression[float]


class Position(NamedTuple):
    lat: float
    lng: float


class BoundingBox(NamedTuple):
    south: float
    west: float
    north: float
    east: float


def round_position(position: Position) -> Position:
    """Round to 1 cm. PostgreSQL raises an underflow error on the square of a tiny difference."""
    return Position(round(position.lat, 7), round(position.lng, 7))


def compute_bounding_boxes(center: Position, radius_meters: float) -> list[BoundingBox]:
    """Return the box that contains the circle, or two where it crosses the 180th meridian."""
    # The extra metre keeps a point on the circle inside the box despite rounding errors.
    angle = (radius_meters + 1) / EARTH_RADIUS_METERS
    south, north = center.lat - math.degrees(angle), center.lat + math.degrees(angle)
    if south <= -90 or north >= 90:
        return [BoundingBox(south, -180, north, 180)]

    sine = min(1, math.sin(angle) / math.cos(math.radians(center.lat)))
    half_width = math.degrees(math.asin(sine))
    west = math.remainder(center.lng - half_width, 360)
    east = math.remainder(center.lng + half_width, 360)
    if west > east:
        return [BoundingBox(south, west, north, 180), BoundingBox(south, -180, north, east)]
    return [BoundingBox(south, west, north, east)]


def build_bounding_filter(
    point: ColumnElement[Any], center: Position, radius_meters: float
) -> ColumnElement[bool]:
    """Return an indexable SQL condition that holds for every `point` in the circle."""
    boxes = [
        func.box(func.point(box.west, box.south), func.point(box.east, box.north))
        for box in compute_bounding_boxes(center, radius_meters)
    ]
    return or_(*(point.bool_op("<@")(box) for box in boxes))


def build_distance_expression(
    lat: SqlDegrees, lng: SqlDegrees, other_lat: SqlDegrees | float, other_lng: SqlDegrees | float
) -> ColumnElement[float]:
    """Return SQL for the great-circle distance in metres, by the haversine formula."""
    lat_term = func.power(func.sind((lat - other_lat) * 0.5), 2)
    lng_term = func.power(func.sind((lng - other_lng) * 0.5), 2)
    haversine = lat_term + func.cosd(lat) * func.cosd(other_lat) * lng_term
    return func.asin(func.sqrt(func.least(haversine, 1)), type_=Double) * (2 * EARTH_RADIUS_METERS)
