"""The catalog as the JSON document that phones cache."""

import gzip
import hashlib
from dataclasses import dataclass
from functools import cache

from lovage.foods.catalog import load_catalog
from lovage.foods.schemas import FoodCatalog

VERSION_LENGTH = 16


@dataclass(frozen=True)
class CatalogDocument:
    # A digest of the content, so that every process reports the same version.
    version: str
    body: bytes
    gzipped_body: bytes


@cache
def build_catalog_document() -> CatalogDocument:
    catalog = load_catalog()
    document = FoodCatalog(
        version="",
        foods=list(catalog.foods.values()),
        groups=list(catalog.groups.values()),
        tags=list(catalog.tags.values()),
        phrases=catalog.phrases,
        class_phrases=catalog.class_phrases,
    )
    digest = hashlib.sha256(document.model_dump_json().encode()).hexdigest()
    document.version = digest[:VERSION_LENGTH]
    body = document.model_dump_json(by_alias=True).encode()
    return CatalogDocument(document.version, body, gzip.compress(body))
