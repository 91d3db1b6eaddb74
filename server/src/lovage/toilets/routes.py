from apiflask import APIBlueprint

from lovage.toilets.commands import import_toilets, list_datasets, remove_dataset, seed_toilets
from lovage.toilets.credits import GEONAMES_CREDIT, list_credits
from lovage.toilets.geometry import Position, round_position
from lovage.toilets.models import Toilet
from lovage.toilets.nearest import find_nearest_toilets, is_in_coverage
from lovage.toilets.place_search import find_places
from lovage.toilets.schemas import (
    NearbyToilet,
    NearbyToiletList,
    PlaceMatch,
    PlaceMatchList,
    PlaceQuery,
    ToiletQuery,
)

toilets_blueprint = APIBlueprint("toilets", __name__, cli_group="toilets")
toilets_blueprint.cli.add_command(import_toilets)
toilets_blueprint.cli.add_command(list_datasets)
toilets_blueprint.cli.add_command(remove_dataset)
toilets_blueprint.cli.add_command(seed_toilets)


def serialize_toilet(toilet: Toilet, distance_meters: float) -> NearbyToilet:
    return NearbyToilet(
        id=toilet.id,
        name=toilet.name or ("Toilet" if toilet.is_customers_only else "Public toilet"),
        lat=toilet.lat,
        lng=toilet.lng,
        distance=round(distance_meters),
        hours=toilet.hours,
        has_fee=toilet.has_fee,
        fee_amount=toilet.fee_amount,
        accessibility=toilet.accessibility,
        is_customers_only=toilet.is_customers_only,
    )


@toilets_blueprint.get("/toilets")
@toilets_blueprint.input(ToiletQuery, location="query", arg_name="query")
@toilets_blueprint.output(NearbyToiletList)
def list_toilets(query: ToiletQuery) -> NearbyToiletList:
    """List the toilets within `radius` metres, nearest first, with their sources' credits."""
    origin = round_position(Position(query.lat, query.lng))
    nearest = find_nearest_toilets(origin, query.radius, query.limit)
    return NearbyToiletList(
        items=[serialize_toilet(toilet, distance) for toilet, distance in nearest],
        is_in_coverage=bool(nearest) or is_in_coverage(origin),
        credits=list_credits([toilet.id for toilet, _ in nearest]),
    )


@toilets_blueprint.get("/places")
@toilets_blueprint.input(PlaceQuery, location="query", arg_name="query")
@toilets_blueprint.output(PlaceMatchList)
def search_places(query: PlaceQuery) -> PlaceMatchList:
    """Find localities and named toilets, ignoring case and accents, best match first."""
    places = find_places(query.query, query.limit)
    toilet_ids = [place.toilet_id for place in places if place.toilet_id]
    return PlaceMatchList(
        items=[PlaceMatch.model_validate(place) for place in places],
        credits=[GEONAMES_CREDIT, *list_credits(toilet_ids)],
    )
