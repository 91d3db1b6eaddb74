from datetime import datetime
from typing import Literal

from sqlalchemy import BigInteger, Computed, ForeignKey, Identity, Index, Text, text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from lovage.database import Base, check_literal, check_range
from lovage.toilets.schemas import Accessibility


class ToiletDataset(Base):
    """One imported or bundled file."""

    __tablename__ = "toilet_datasets"

    name: Mapped[str] = mapped_column(primary_key=True)
    credit: Mapped[str]
    credit_url: Mapped[str | None]
    imported_at: Mapped[datetime]
    # The SHA-256 of a bundled file, so that an unchanged one is not loaded again.
    checksum: Mapped[str | None]


class Toilet(Base):
    __tablename__ = "toilets"
    __table_args__ = (
        check_range("lat", -90, 90),
        check_range("lng", -180, 180),
        check_literal("accessibility", Accessibility),
        Index("ix_toilets_point", text("point(lng, lat)"), postgresql_using="gist"),
    )

    # Derived from the source, so that a toilet in two overlapping files is stored once.
    id: Mapped[str] = mapped_column(primary_key=True)
    dataset_name: Mapped[str] = mapped_column(
        ForeignKey(ToiletDataset.name, ondelete="CASCADE"), index=True
    )
    name: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    hours: Mapped[str | None]
    has_fee: Mapped[bool | None]
    fee_amount: Mapped[str | None]
    accessibility: Mapped[Accessibility | None] = mapped_column(Text)
    is_customers_only: Mapped[bool]


class Place(Base):
    """A search target: a locality, or a named toilet."""

    __tablename__ = "places"
    __table_args__ = (
        Index("ix_places_search_vector", "search_vector", postgresql_using="gin"),
        Index(
            "ix_places_locality_point",
            text("point(lng, lat)"),
            postgresql_using="gist",
            postgresql_where=text("toilet_id IS NULL"),
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    toilet_id: Mapped[str | None] = mapped_column(
        ForeignKey(Toilet.id, ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    locality: Mapped[str | None]
    region: Mapped[str | None]
    country: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    population: Mapped[int]
    # The search columns hold the output of normalize_text. Aliases have the form "|a|b c|".
    search_name: Mapped[str]
    search_aliases: Mapped[str]
    search_context: Mapped[str]
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR,
        Computed(
            "setweight(to_tsvector('simple', search_name || search_aliases), 'A')"
            " || to_tsvector('simple', search_context)",
            persisted=True,
        ),
        deferred=True,
    )

    @property
    def kind(self) -> Literal["locality", "toilet"]:
        return "locality" if self.toilet_id is None else "toilet"
