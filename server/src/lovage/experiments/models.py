from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from lovage.database import check_literal, check_range
from lovage.experiments.schemas import ExperimentState, Phase, Verdict
from lovage.records.models import Record, index_by_user, reference_parent


class Experiment(Record):
    __tablename__ = "experiments"
    __table_args__ = (
        index_by_user("revision"),
        reference_parent("trigger_id", "triggers"),
        check_literal("state", ExperimentState),
        check_literal("verdict", Verdict),
        Index(
            "uq_experiments_active",
            "user_id",
            unique=True,
            postgresql_where=text("state = 'active'"),
        ),
    )

    trigger_id: Mapped[UUID]
    start_date: Mapped[date]
    time_zone: Mapped[str]
    state: Mapped[ExperimentState] = mapped_column(Text)
    verdict: Mapped[Verdict | None] = mapped_column(Text)
    summary: Mapped[str | None]
    completed_at: Mapped[datetime | None]
    added_to_playbook_at: Mapped[datetime | None]


class ExperimentDay(Record):
    __tablename__ = "experiment_days"
    __table_args__ = (
        index_by_user("revision"),
        reference_parent("experiment_id", "experiments"),
        UniqueConstraint("user_id", "experiment_id", "day_index"),
        check_range("day_index", 1, 7),
        check_literal("phase", Phase),
        check_range("severity", 0, 10),
        check_range("stool_form", 1, 7),
    )

    experiment_id: Mapped[UUID]
    day_index: Mapped[int]
    phase: Mapped[Phase] = mapped_column(Text)
    severity: Mapped[int]
    stool_form: Mapped[int | None]
    adhered: Mapped[bool]
    note: Mapped[str | None]
