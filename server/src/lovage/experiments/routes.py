from apiflask import APIBlueprint

from lovage.accounts.authentication import get_current_user
from lovage.entitlements.access import require_subscription
from lovage.experiments.results import refresh_result
from lovage.experiments.schemas import ExperimentSummary, ExperimentSummaryInput

experiments_blueprint = APIBlueprint("experiments", __name__)


@experiments_blueprint.post("/analysis/experiment-summary")
@require_subscription
@experiments_blueprint.input(ExperimentSummaryInput, arg_name="body")
@experiments_blueprint.output(ExperimentSummary)
def summarize_experiment(body: ExperimentSummaryInput) -> ExperimentSummary:
    """Recompute and store an experiment's state, verdict and summary from that week's logs."""
    experiment = refresh_result(get_current_user().id, body.experiment_id)
    return ExperimentSummary.model_validate(experiment)
