"""The reader of the Overpass API's JSON output."""

from collections.abc import Iterator, Mapping
from pathlib import Path
from typing import Any

from pydantic import BaseModel, ConfigDict, Field, ValidationError

from lovage.toilets.geometry import Position
from lovage.toilets.readers.osm_tags import convert_element
from lovage.toilets.readers.results import RejectedRow, RowResult, ToiletImportError
from lovage.toilets.readers.text_file import read_text
from lovage.toilets.schemas import Latitude, Longitude


class Point(BaseModel):
    lat: Latitude
    lon: Longitude


class Bounds(BaseModel):
    minlat: Latitude
    minlon: Longitude
    maxlat: Latitude
    maxlon: Longitude


class Element(BaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True)

    type: str = Field(pattern=r"^[a-z]{1,20}$")
    id: int
    tags: dict[str, str] = Field(default_factory=dict)
    lat: Latitude | None = None
    lon: Longitude | None = None
    # An area has `center` from `out center`, `bounds` from `out geom`, or only its node ids.
    center: Point | None = None
    bounds: Bounds | None = None
    nodes: tuple[int, ...] = ()


class Response(BaseModel):
    # Validated one by one, so that an invalid element rejects only itself.
    elements: list[Any]
    remark: str = ""


def format_validation_error(error: ValidationError) -> str:
    first_error = error.errors()[0]
    return ": ".join([*map(str, first_error["loc"]), first_error["msg"]])


def get_vertices(element: Element, node_positions: Mapping[int, Position]) -> list[Position]:
    if element.lat is not None and element.lon is not None:
        return [Position(element.lat, element.lon)]
    if center := element.center:
        return [Position(center.lat, center.lon)]
    if bounds := element.bounds:
        return [Position(bounds.minlat, bounds.minlon), Position(bounds.maxlat, bounds.maxlon)]
    return [node_positions[node_id] for node_id in element.nodes if node_id in node_positions]


def parse_response(text: str) -> Response:
    try:
        response = Response.model_validate_json(text)
    except ValidationError as error:
        cause = format_validation_error(error)
        raise ToiletImportError(f"invalid Overpass JSON: {cause}") from error
    # After a timeout, Overpass returns valid JSON with part of the result.
    if "error" in response.remark:
        raise ToiletImportError(f"the Overpass result is incomplete: {response.remark}")
    return response


def read_overpass_json(path: Path) -> Iterator[RowResult]:
    """Yield one result for each item of `elements`."""
    elements = []
    for index, item in enumerate(parse_response(read_text(path)).elements):
        try:
            elements.append(Element.model_validate(item))
        except ValidationError as error:
            yield RejectedRow(f"elements[{index}]", format_validation_error(error))

    node_positions = {
        node.id: Position(node.lat, node.lon)
        for node in elements
        if node.lat is not None and node.lon is not None
    }
    for element in elements:
        vertices = get_vertices(element, node_positions)
        yield convert_element(f"{element.type}/{element.id}", element.tags, vertices)
