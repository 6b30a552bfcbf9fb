"""The error body of every route, and the handlers that produce it."""

import logging
from collections.abc import Iterable, Mapping
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from daypearl.schemas import ApiModel

logger = logging.getLogger(__name__)

DATABASE_UNAVAILABLE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)
DATABASE_RETRY_AFTER_SECONDS = 5
# Pydantic's message for uuid_parsing quotes part of the input.
MESSAGE_OVERRIDES = {"uuid_parsing": "Input should be a valid UUID"}


class FieldError(ApiModel):
    field: str
    message: str


class ErrorResponse(ApiModel):
    message: str
    field_errors: list[FieldError] = Field(default_factory=list)


def declare_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument that documents status_codes in OpenAPI."""
    return {status_code: {"model": ErrorResponse} for status_code in status_codes}


def describe_validation_errors(errors: Iterable[Mapping[str, Any]]) -> ErrorResponse:
    field_errors = [
        FieldError(
            field=".".join(map(str, error["loc"])) or "request",
            message=MESSAGE_OVERRIDES.get(error["type"], error["msg"]),
        )
        for error in errors
    ]
    return ErrorResponse(message="Request validation failed", field_errors=field_errors)


def create_error_response(
    status_code: int, error: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(error.model_dump(by_alias=True), status_code, headers)


async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    body = ErrorResponse(message=error.detail)
    return create_error_response(error.status_code, body, error.headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    # loc starts with "body", "path" or "query"; for json_invalid a character offset follows.
    errors = (
        {**item, "loc": () if item["type"] == "json_invalid" else item["loc"][1:]}
        for item in error.errors()
    )
    return create_error_response(422, describe_validation_errors(errors))


async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
    logger.error("Database unavailable: %s", type(getattr(error, "orig", error)).__name__)
    return create_error_response(
        503,
        ErrorResponse(message="Database unavailable"),
        {"Retry-After": str(DATABASE_RETRY_AFTER_SECONDS)},
    )


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    for error_class in DATABASE_UNAVAILABLE_ERRORS:
        app.exception_handler(error_class)(handle_database_error)
