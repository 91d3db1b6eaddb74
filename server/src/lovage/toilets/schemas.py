from typing import Annotated, Literal

from pydantic import Field

from lovage.schemas import ApiModel, Name

MAX_RADIUS_METERS = 2000

Accessibility = Literal["full", "limited", "none"]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class SourceCredit(ApiModel):
    text: str
    url: str | None


class ToiletQuery(ApiModel):
    lat: Latitude
    lng: Longitude
    radius: int = Field(default=MAX_RADIUS_METERS, ge=1, le=MAX_RADIUS_METERS)
    limit: int = Field(default=20, ge=1, le=100)


class NearbyToilet(ApiModel):
    id: str
    name: str
    lat: float
    lng: float
    distance: int = Field(description="Great-circle distance in metres.")
    hours: str | None = Field(description="Display text, with `; ` between periods.")
    has_fee: bool | None
    fee_amount: str | None = Field(description="Display text, such as `50p`.")
    accessibility: Accessibility | None = Field(description="Wheelchair access.")
    is_customers_only: bool


class NearbyToiletList(ApiModel):
    items: list[NearbyToilet]
    is_in_coverage: bool = Field(description="Whether any toilet is listed within 25 km.")
    credits: list[SourceCredit]


class PlaceQuery(ApiModel):
    query: Name
    limit: int = Field(default=10, ge=1, le=50)


class PlaceMatch(ApiModel):
    id: int
    kind: Literal["locality", "toilet"]
    name: str
    locality: str | None = Field(description="For a toilet, the nearest locality.")
    region: str | None
    country: str | None
    lat: float
    lng: float


class PlaceMatchList(ApiModel):
    items: list[PlaceMatch]
    credits: list[SourceCredit]
