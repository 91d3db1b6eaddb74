import json

import osmium
import pytest
from hypothesis import given
from hypothesis import strategies as st
from osmium.osm.mutable import Node, Relation, Way

from lovage.toilets.geometry import Position
from lovage.toilets.readers.import_file import parse_file
from lovage.toilets.readers.osm_tags import compute_centroid, convert_element
from lovage.toilets.readers.results import SkippedRow, ToiletImportError

TOILET_TAGS = {"amenity": "toilets"}
TAG_KEYS = ["name", "access", "fee", "charge", "wheelchair", "opening_hours", "disused"]


def convert_tags(tags):
    return convert_element("node/1", TOILET_TAGS | tags, [Position(1, 2)])


def get_positions(parsed_file):
    return {toilet.id: (toilet.lat, toilet.lng) for toilet in parsed_file.toilets.values()}


def build_node(node_id, **fields):
    return {"type": "node", "id": node_id, "lat": 1, "lon": 2, "tags": TOILET_TAGS} | fields


@pytest.fixture(scope="module")
def parse_overpass(write_file):
    return lambda **body: parse_file(write_file("export.json", json.dumps(body)))


@pytest.fixture
def pbf_path(tmp_path):
    path = tmp_path / "region.osm.pbf"
    with osmium.SimpleWriter(path) as writer:
        writer.add_node(Node(id=1, location=(24.9, 60.1), tags=TOILET_TAGS))
        writer.add_node(Node(id=2, location=(25, 60), tags={"amenity": "cafe"}))
        writer.add_node(Node(id=3, location=(25.003, 60)))
        writer.add_node(Node(id=4, location=(25, 60.003)))
        writer.add_way(Way(id=1, nodes=[2, 3, 4, 2], tags=TOILET_TAGS))
        writer.add_way(Way(id=2, nodes=[2, 3]))
        writer.add_way(Way(id=3, nodes=[98, 99], tags=TOILET_TAGS))
        writer.add_relation(Relation(id=1, members=[("w", 2, "outer")], tags=TOILET_TAGS))
    return path


@pytest.mark.parametrize(
    ("tags", "expected_cause"),
    [
        ({"amenity": "pub", "toilets": "yes"}, "not amenity=toilets"),
        ({"access": "private"}, "private"),
        ({"toilets:access": "no"}, "private"),
        ({"disused": "yes"}, "closed"),
        ({"opening_hours": "off"}, "closed"),
        ({"name": "Park toilets (closed)"}, "closed"),
    ],
)
def test_unavailable_element_is_skipped(tags, expected_cause):
    assert convert_tags(tags) == SkippedRow(expected_cause)


@pytest.mark.parametrize(
    ("tags", "field", "expected"),
    [
        ({"access": "customers"}, "is_customers_only", True),
        ({"access": "permissive"}, "is_customers_only", False),
        ({"fee": "yes", "charge": "0.50 EUR"}, "fee_amount", "0.50 EUR"),
        ({"fee": "no", "charge": "0.50 EUR"}, "has_fee", False),
        ({"wheelchair": "yes", "toilets:wheelchair": "no"}, "accessibility", "none"),
        ({"opening_hours": "Mo-Sa 09:00-17:00; Su off"}, "hours", "Mo-Sa 09:00-17:00; Su off"),
    ],
)
def test_tags_set_field(tags, field, expected):
    assert getattr(convert_tags(tags), field) == expected


def test_centroid_spans_180th_meridian():
    assert compute_centroid([Position(1, 179.999), Position(1, -179.997)]) == (1, -179.999)


def test_pbf_locates_nodes_ways_and_relations(pbf_path):
    assert get_positions(parse_file(pbf_path)) == {
        "osm/node/1": (60.1, 24.9),
        "osm/way/1": (60.001, 25.001),
        "osm/relation/1": (60, 25.0015),
    }


def test_pbf_rejects_way_whose_nodes_are_missing(pbf_path):
    assert [row.reference for row in parse_file(pbf_path).rejected_rows] == ["way/3"]


def test_truncated_pbf_fails(pbf_path):
    pbf_path.write_bytes(pbf_path.read_bytes()[:-20])

    with pytest.raises(ToiletImportError, match=r"invalid \.osm\.pbf file"):
        parse_file(pbf_path)


@pytest.mark.parametrize(
    "geometry",
    [
        {"center": {"lat": 2, "lon": 3}},
        {"bounds": {"minlat": 1, "minlon": 2, "maxlat": 3, "maxlon": 4}},
        {"nodes": [1, 2]},
    ],
)
def test_overpass_locates_way(parse_overpass, geometry):
    way = {"type": "way", "id": 7, "tags": TOILET_TAGS, **geometry}
    nodes = [build_node(1, tags={}), build_node(2, lat=3, lon=4, tags={})]

    assert get_positions(parse_overpass(elements=[way, *nodes])) == {"osm/way/7": (2, 3)}


@pytest.mark.parametrize("element", [build_node(2, lat=91), {"type": "node"}, None])
def test_overpass_rejects_only_invalid_element(parse_overpass, element):
    parsed_file = parse_overpass(elements=[build_node(1), element])

    assert list(parsed_file.toilets) == ["osm/node/1"]
    assert [row.reference for row in parsed_file.rejected_rows] == ["elements[1]"]


def test_overpass_result_after_timeout_fails(parse_overpass):
    with pytest.raises(ToiletImportError, match="incomplete"):
        parse_overpass(elements=[build_node(1)], remark="runtime error: Query timed out")


@pytest.mark.parametrize("text", ['{"elements": [', '{"features": []}', "[]", "<html>"])
def test_invalid_overpass_json_fails(write_file, text):
    with pytest.raises(ToiletImportError, match="invalid Overpass JSON"):
        parse_file(write_file("export.json", text))


@given(tag_sets=st.lists(st.dictionaries(st.sampled_from(TAG_KEYS), st.text()), max_size=5))
def test_arbitrary_tag_values_are_imported_or_skipped(parse_overpass, tag_sets):
    elements = [build_node(index, tags=TOILET_TAGS | tags) for index, tags in enumerate(tag_sets)]

    parsed_file = parse_overpass(elements=elements)

    assert len(parsed_file.toilets) + parsed_file.skipped_counts.total() == len(elements)
