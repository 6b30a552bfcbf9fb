"""Validated scalar types. No error message here may contain the rejected value."""

import re
from datetime import UTC, date, datetime
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic_core import PydanticCustomError

from daypearl.clock import truncate_to_milliseconds

MIN_YEAR = 1900
MAX_YEAR = 2999
DATE_PATTERN = re.compile(r"\d{4}-\d{2}-\d{2}")
# Some systems add "localtime", and "Factory" is the zone database's placeholder.
TIME_ZONES = available_timezones() - {"localtime", "Factory"}
# PostgreSQL cannot store NUL in text. Pydantic rejects lone surrogates in any constrained string.
WITHOUT_NUL = StringConstraints(pattern=r"^[^\x00]*$")
INSTANT_JSON_SCHEMA = WithJsonSchema({"type": "string", "format": "date-time"})


def require_date_string(value: object) -> object:
    """Reject the Unix times and datetime strings that Pydantic would convert to a date."""
    if isinstance(value, date) or (isinstance(value, str) and DATE_PATTERN.fullmatch(value)):
        return value
    raise PydanticCustomError("date_format", "Input should be a date in YYYY-MM-DD format")


def require_instant_string(value: object) -> object:
    """Reject the Unix times that Pydantic would convert to a datetime."""
    if isinstance(value, datetime) or (isinstance(value, str) and DATE_PATTERN.match(value)):
        return value
    raise PydanticCustomError("instant_format", "Input should be an ISO 8601 date and time")


def validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise PydanticCustomError(
            "year_range",
            "Year should be from {min_year} to {max_year}",
            {"min_year": MIN_YEAR, "max_year": MAX_YEAR},
        )
    return value


def normalize_instant(instant: datetime) -> datetime:
    validate_year(instant)
    return truncate_to_milliseconds(instant.astimezone(UTC))


def format_instant(instant: datetime) -> str:
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONES:
        raise PydanticCustomError("time_zone", "Input should be an IANA time zone name")
    return name


Instant = Annotated[
    datetime,
    PlainSerializer(format_instant, return_type=str, when_used="json"),
    INSTANT_JSON_SCHEMA,
]
# A result of format_instant. The width is fixed, so string order is chronological order.
FormattedInstant = Annotated[str, INSTANT_JSON_SCHEMA]
InstantInput = Annotated[
    AwareDatetime, BeforeValidator(require_instant_string), AfterValidator(normalize_instant)
]
DateInput = Annotated[date, BeforeValidator(require_date_string), AfterValidator(validate_year)]
TimeOfDayInput = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
TimeZoneInput = Annotated[str, AfterValidator(validate_time_zone)]
# Codes are not enumerated, because newer app versions add codes.
CodeInput = Annotated[str, StringConstraints(min_length=1, max_length=100), WITHOUT_NUL]
