from lovage.experiments import models, schemas
from lovage.records.collection import Collection, ParentReference
from lovage.triggers.collections import TRIGGERS

EXPERIMENTS = Collection(
    "experiments",
    models.Experiment,
    schemas.ExperimentInput,
    schemas.Experiment,
    parent=ParentReference(TRIGGERS, "trigger_id"),
    immutable_fields=frozenset({"trigger_id", "start_date", "time_zone"}),
    conflict_message="Finish or end your current experiment",
)
EXPERIMENT_DAYS = Collection(
    "experiment-days",
    models.ExperimentDay,
    schemas.ExperimentDayInput,
    schemas.ExperimentDay,
    parent=ParentReference(EXPERIMENTS, "experiment_id"),
    immutable_fields=frozenset({"experiment_id", "day_index"}),
    conflict_message="this experimentId and dayIndex already have a check-in with another id",
)
