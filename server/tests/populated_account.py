"""Valid records of any collection, with the parents and uploads that they reference."""

from pydantic.alias_generators import to_camel

from lovage.sync.registry import COLLECTIONS

PDF_CONTENT = b"%PDF-1.4"


def upload_pdf(user):
    return user.upload_file(PDF_CONTENT).json["key"]


def create_references(user, collection):
    """Create what a record of `collection` references, and return the referencing fields."""
    fields = {}
    if collection.parent:
        parent = get_or_create_record(user, collection.parent.collection)
        fields[to_camel(collection.parent.field)] = parent["id"]
    if collection.media_field:
        fields[to_camel(collection.media_field)] = upload_pdf(user)
    return fields


def get_or_create_record(user, collection):
    records = user.list_records(collection.name)
    if records:
        return records[0]
    return user.create_record(collection.name, **create_references(user, collection))


def populate_collections(user):
    for collection in COLLECTIONS:
        get_or_create_record(user, collection)
