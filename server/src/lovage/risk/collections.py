from lovage.records.collection import Collection
from lovage.risk import models, schemas

RISK_SCORES = Collection(
    "risk-scores",
    models.RiskScore,
    schemas.RiskScoreInput,
    schemas.RiskScore,
    # Between two phones, the first stored score of a day wins.
    immutable_fields=frozenset({"date", "score", "band", "reasons", "terms"}),
    conflict_message="this date already has a risk score with another id",
)
