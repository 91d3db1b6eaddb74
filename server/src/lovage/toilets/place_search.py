"""Search of localities and named toilets, on PostgreSQL's built-in full-text index."""

from collections.abc import Iterable

from sqlalchemy import case, func, literal, or_, select

from lovage.database import db
from lovage.toilets.models import Place
from lovage.toilets.normalization import normalize_text

MIN_PREFIX_LENGTH = 2
# A match on an alias, a later word or a region outranks one on the start of a name only when its
# population is 20 times larger: "cologne" finds Köln first, and "york" finds York.
INDIRECT_MATCH_WEIGHT = 0.05
# For words that match separately, such as one in an alias and another in the region.
SCATTERED_MATCH_WEIGHT = 0.001
# A toilet has no population, and ranks like the smallest localities.
MIN_RANKING_POPULATION = 1000
# Rows fetched for each result, so that enough remain after remove_duplicates.
OVERFETCH_FACTOR = 3

# Values are tsquery expressions.
SYNONYMS = {
    "st": "saint | sankt",
    "saint": "st",
    "sankt": "st",
    "mt": "mount",
    "hbf": "hauptbahnhof",
    "hauptbahnhof": "hbf",
    "bahnhof": "station | hbf | hauptbahnhof",
    "station": "bahnhof | hbf | hauptbahnhof",
    "uk": "united & kingdom",
    "us": "united & states",
    "usa": "united & states",
}


def build_tsquery(search_text: str) -> str:
    """Require every word, and at least one in a name or alias, which have weight A."""
    wildcard = "*" if len(search_text) >= MIN_PREFIX_LENGTH else ""
    words = list(dict.fromkeys(search_text.split()))
    terms = [f"{word}:{wildcard}AD | {SYNONYMS.get(word, word)}" for word in words]
    name_term = " | ".join(f"{word}:{wildcard}A" for word in words)
    return " & ".join(f"({term})" for term in [*terms, name_term])


def remove_duplicates(places: Iterable[Place]) -> list[Place]:
    """Keep the first of the toilets that share a name and a locality, as a station's do."""
    places_by_key: dict[object, Place] = {}
    for place in places:
        key = (place.name, place.locality, place.region) if place.locality else place.id
        places_by_key.setdefault(key, place)
    return list(places_by_key.values())


def find_places(query: str, limit: int) -> list[Place]:
    """Return the places that match `query`: exact matches first, then by population."""
    search_text = normalize_text(query)
    if not search_text:
        return []

    is_exact_match = or_(
        Place.search_name == search_text, Place.search_aliases.contains(f"|{search_text}|")
    )
    is_indirect_match = or_(
        (Place.search_name + Place.search_aliases).contains(search_text),
        # The name followed by its context, as in "paris texas".
        literal(search_text).startswith(Place.search_name + " "),
    )
    weight = case(
        (Place.search_name.startswith(search_text), 1.0),
        (is_indirect_match, INDIRECT_MATCH_WEIGHT),
        else_=SCATTERED_MATCH_WEIGHT,
    )
    tsquery = func.to_tsquery("simple", build_tsquery(search_text))
    places = db.session.scalars(
        select(Place)
        .where(Place.search_vector.bool_op("@@")(tsquery))
        .order_by(
            is_exact_match.desc(),
            (func.greatest(Place.population, MIN_RANKING_POPULATION) * weight).desc(),
            func.length(Place.search_name),
            Place.id,
        )
        .limit(limit * OVERFETCH_FACTOR)
    )
    return remove_duplicates(places)[:limit]
