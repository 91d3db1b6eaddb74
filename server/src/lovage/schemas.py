"""The base class and field types of every request and response body."""

from datetime import UTC, date, datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 200
MAX_NOTE_LENGTH = 4000
MIN_YEAR = 1970
MAX_YEAR = 2999


class ApiModel(BaseModel):
    """Has snake_case attributes and camelCase JSON. Class names must be unique in the API."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def reject_nul_character(value: str) -> str:
    if "\0" in value:
        raise ValueError("text must not contain U+0000")
    return value


def validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}, got {value.year}")
    return value


def validate_utc_year(value: datetime) -> datetime:
    """The database returns `value` in UTC, and a response validates that form again."""
    validate_year(value.astimezone(UTC))
    return value


# PostgreSQL cannot store U+0000, so every string that reaches a query carries this validator.
WithoutNul = AfterValidator(reject_nul_character)

Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    WithoutNul,
]
Note = Annotated[str, StringConstraints(max_length=MAX_NOTE_LENGTH), WithoutNul]
Timestamp = Annotated[
    AwareDatetime, AfterValidator(validate_year), AfterValidator(validate_utc_year)
]
LocalDate = Annotated[date, AfterValidator(validate_year)]
TimeOfDay = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
MediaKey = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]

FodmapGroup = Literal["fructans", "gos", "lactose", "fructose", "sorbitol", "mannitol"]
FodmapLevel = Literal["low", "moderate", "high", "unknown"]
