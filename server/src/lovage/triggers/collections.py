from lovage.records.collection import Collection
from lovage.triggers import models, schemas

TRIGGERS = Collection(
    "triggers",
    models.Trigger,
    schemas.TriggerInput,
    schemas.Trigger,
    immutable_fields=frozenset({"name"}),
)
