from lovage.experiments import models, results, schemas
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
    before_write=results.replace_client_state,
    after_change=results.handle_experiment_change,
    before_list=results.finish_elapsed_experiment,
)
EXPERIMENT_DAYS = Collection(
    "experiment-days",
    models.ExperimentDay,
    schemas.ExperimentDayInput,
    schemas.ExperimentDay,
    parent=ParentReference(EXPERIMENTS, "experiment_id"),
    immutable_fields=frozenset({"experiment_id", "day_index"}),
    conflict_message="this experimentId and dayIndex already have a check-in with another id",
    after_change=results.handle_check_in_change,
)
