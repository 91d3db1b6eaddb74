"""Checks that stop an import whose rows are valid but whose file is probably wrong."""

from collections.abc import Sequence

from sqlalchemy import func, select

from lovage.database import db
from lovage.toilets.geometry import Position, build_bounding_filter
from lovage.toilets.models import Place, Toilet
from lovage.toilets.readers.results import ToiletImportError, ToiletRecord

MIN_RETAINED_FRACTION = 0.75
AXIS_SAMPLE_SIZE = 20
LOCALITY_RADIUS_METERS = 25_000


def is_near_locality(position: Position) -> bool:
    point = func.point(Place.lng, Place.lat)
    is_near = build_bounding_filter(point, position, LOCALITY_RADIUS_METERS)
    return bool(db.session.scalar(select(func.count()).where(Place.toilet_id.is_(None), is_near)))


def validate_axis_order(toilets: Sequence[ToiletRecord]) -> None:
    """Reject positions that are near localities only with latitude and longitude exchanged."""
    sample = [Position(toilet.lat, toilet.lng) for toilet in toilets[:AXIS_SAMPLE_SIZE]]
    if any(abs(position.lng) > 90 or is_near_locality(position) for position in sample):
        return
    if all(is_near_locality(Position(position.lng, position.lat)) for position in sample):
        raise ToiletImportError(
            f"latitude and longitude appear to be swapped: no locality is near {sample[0]};"
            " rename the columns, or pass --force"
        )


def validate_replacement(dataset_name: str, toilets: Sequence[ToiletRecord]) -> None:
    """Reject a truncated file, or another region's file with the name of an existing dataset."""
    stored = db.session.execute(select(Toilet.lat, Toilet.lng).filter_by(dataset_name=dataset_name))
    # An area is a set of 0.01° grid cells.
    stored_cells = {(round(lat, 2), round(lng, 2)) for lat, lng in stored}
    new_cells = {(round(toilet.lat, 2), round(toilet.lng, 2)) for toilet in toilets}
    retained_fraction = len(stored_cells & new_cells) / len(stored_cells) if stored_cells else 1
    if retained_fraction < MIN_RETAINED_FRACTION:
        raise ToiletImportError(
            f"the file covers {retained_fraction:.0%} of the area of dataset {dataset_name!r};"
            " pass --name to add it as another dataset, or --force to replace this one"
        )
