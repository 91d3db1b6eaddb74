from typing import Any
from uuid import UUID

from apiflask import APIBlueprint
from pydantic import RootModel, create_model
from pydantic.alias_generators import to_snake
from sqlalchemy import select

from lovage.accounts.authentication import get_current_user
from lovage.database import db
from lovage.records import models, schemas
from lovage.records.collection import Collection
from lovage.records.revisions import commit_changes
from lovage.schemas import ApiModel
from lovage.sync import push
from lovage.sync.pull import read_change_page
from lovage.sync.registry import COLLECTIONS
from lovage.sync.schemas import ChangePage, DeleteQuery, MutationHeaders, PageQuery

sync_blueprint = APIBlueprint("sync", __name__)


@sync_blueprint.get("/sync")
@sync_blueprint.input(PageQuery, location="query", arg_name="query")
@sync_blueprint.output(ChangePage)
def get_changes(query: PageQuery) -> ChangePage:
    """List the writes and deletions after `cursor`, in revision order."""
    return read_change_page(get_current_user(), query.cursor, query.limit)


def add_list_route(collection: Collection[Any]) -> None:
    model = collection.model
    output_schema: Any = collection.output_schema
    page_schema = create_model(
        f"{model.__name__}Page",
        __base__=ApiModel,
        items=list[output_schema],
        next_cursor=int | None,
    )

    @sync_blueprint.get(f"/{collection.name}", endpoint=f"list_{to_snake(collection.name)}")
    @sync_blueprint.input(PageQuery, location="query", arg_name="query")
    @sync_blueprint.output(page_schema)
    def list_records(query: PageQuery) -> dict[str, Any]:
        if collection.before_list:
            collection.before_list(get_current_user().id)
        records = db.session.scalars(
            select(model)
            .where(model.user_id == get_current_user().id, model.revision > query.cursor)
            .order_by(model.revision)
            .limit(query.limit + 1)
        ).all()
        items = records[: query.limit]
        has_more = len(records) > query.limit
        return {"items": items, "next_cursor": items[-1].revision if has_more else None}


def add_mutation_routes(collection: Collection[Any]) -> None:
    path = f"/{collection.name}/<uuid:id>"
    model_name = collection.model.__name__
    output_schema: Any = collection.output_schema
    result_schema = create_model(
        f"{model_name}OrTombstone", __base__=RootModel[output_schema | schemas.Tombstone]
    )

    @sync_blueprint.put(path, endpoint=f"put_{to_snake(model_name)}")
    @sync_blueprint.input(MutationHeaders, location="headers", arg_name="headers")
    @sync_blueprint.input(collection.input_schema, arg_name="body")
    @sync_blueprint.output(result_schema)
    def put_record(id: UUID, headers: MutationHeaders, body: schemas.RecordInput) -> ApiModel:
        """Store the record unless a later edit or deletion exists, and return what is stored."""
        user_id = get_current_user().id
        stored = push.put_record(collection, user_id, id, body, headers.idempotency_key)
        commit_changes()
        if isinstance(stored, models.Tombstone):
            return schemas.Tombstone.model_validate(stored)
        return collection.output_schema.model_validate(stored)

    @sync_blueprint.delete(path, endpoint=f"delete_{to_snake(model_name)}")
    @sync_blueprint.input(MutationHeaders, location="headers", arg_name="headers")
    @sync_blueprint.input(DeleteQuery, location="query", arg_name="query")
    @sync_blueprint.output({}, status_code=204)
    def delete_record(id: UUID, headers: MutationHeaders, query: DeleteQuery) -> str:
        """Delete the record and its children unless a later edit exists."""
        user_id = get_current_user().id
        push.delete_record(collection, user_id, id, query.updated_at, headers.idempotency_key)
        commit_changes()
        return ""


for registered_collection in COLLECTIONS:
    add_list_route(registered_collection)
    add_mutation_routes(registered_collection)
