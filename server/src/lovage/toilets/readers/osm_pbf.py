"""The reader of OpenStreetMap .osm.pbf extracts.

Toilets mapped as buildings refer to their nodes by id. Further passes fetch only those nodes,
because an index of every node in a country takes many gigabytes.
"""

from collections.abc import Collection, Iterator
from itertools import chain
from pathlib import Path
from typing import NamedTuple

import osmium
from osmium.filter import IdFilter, TagFilter
from osmium.osm import NODE, WAY, Node, Relation, Way

from lovage.toilets.geometry import Position
from lovage.toilets.readers.osm_tags import Tags, convert_element
from lovage.toilets.readers.results import RowResult, ToiletImportError


class Area(NamedTuple):
    reference: str
    tags: Tags
    way_ids: list[int]


def get_node_vertices(node: Node) -> list[Position]:
    return [Position(node.lat, node.lon)] if node.location.valid() else []


def read_way_vertices(path: Path, way_ids: Collection[int]) -> dict[int, list[Position]]:
    if not way_ids:
        return {}
    node_ids_by_way = {
        way.id: [node.ref for node in way.nodes]
        for way in osmium.FileProcessor(path, WAY).with_filter(IdFilter(way_ids))
        if isinstance(way, Way)
    }
    node_filter = IdFilter(chain.from_iterable(node_ids_by_way.values()))
    positions = {
        node.id: position
        for node in osmium.FileProcessor(path, NODE).with_filter(node_filter)
        if isinstance(node, Node)
        for position in get_node_vertices(node)
    }
    return {
        way_id: [positions[node_id] for node_id in node_ids if node_id in positions]
        for way_id, node_ids in node_ids_by_way.items()
    }


def read_toilet_elements(path: Path) -> Iterator[RowResult]:
    areas = []
    for element in osmium.FileProcessor(path).with_filter(TagFilter(("amenity", "toilets"))):
        tags = {tag.k: tag.v for tag in element.tags}
        if isinstance(element, Node):
            yield convert_element(f"node/{element.id}", tags, get_node_vertices(element))
        elif isinstance(element, Way):
            areas.append(Area(f"way/{element.id}", tags, [element.id]))
        elif isinstance(element, Relation):
            way_ids = [member.ref for member in element.members if member.type == "w"]
            areas.append(Area(f"relation/{element.id}", tags, way_ids))

    vertices_by_way = read_way_vertices(path, {way_id for area in areas for way_id in area.way_ids})
    for area in areas:
        vertices = [vertex for way_id in area.way_ids for vertex in vertices_by_way.get(way_id, [])]
        yield convert_element(area.reference, area.tags, vertices)


def read_osm_pbf(path: Path) -> Iterator[RowResult]:
    """Yield one result for each element tagged amenity=toilets."""
    try:
        yield from read_toilet_elements(path)
    except RuntimeError as error:
        raise ToiletImportError(f"invalid .osm.pbf file: {error}") from error
