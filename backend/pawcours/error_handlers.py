"""Converts exceptions to ErrorResponse bodies."""

import logging
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from pawcours.errors import ApiError
from pawcours.responses import RawJsonResponse
from pawcours.schemas.course_validation import FieldError
from pawcours.schemas.errors import ConflictResponse, ErrorCode
from pawcours.services.course_writes import VersionConflictError

logger = logging.getLogger(__name__)

CODE_BY_FRAMEWORK_STATUS = {404: ErrorCode.NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED}


def convert_validation_error(details: Mapping[str, Any]) -> ApiError:
    """Convert one pydantic error. Its input is omitted because it may be a password."""
    if details["type"] == "json_invalid":
        return ApiError(ErrorCode.VALIDATION_FAILED, "request body must be valid JSON")

    context = details.get("ctx", {})
    cause = context.get("error")
    if isinstance(cause, FieldError):
        field, reason, limit = cause.field, str(cause), cause.limit
    else:
        # The first element of loc is "body", "query" or "path".
        field = ".".join(str(part) for part in details["loc"][1:])
        reason, limit = details["msg"], context.get("max_length")

    code = ErrorCode.VALIDATION_FAILED if limit is None else ErrorCode.LIMIT_EXCEEDED
    return ApiError(code, f"{field or 'body'}: {reason}", field=field or None, limit=limit)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return error.build_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        return convert_validation_error(error.errors()[0]).build_response()

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> Response:
        code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.VALIDATION_FAILED)
        return ApiError(code, error.detail, headers=error.headers).build_response()

    @app.exception_handler(VersionConflictError)
    async def handle_version_conflict(request: Request, error: VersionConflictError) -> Response:
        body = ConflictResponse(
            code=ErrorCode.VERSION_CONFLICT, message=str(error), server_course=error.server_course
        )
        return RawJsonResponse(body.model_dump_json(), status_code=409)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> Response:
        logger.error("Database operation failed: %s", error)
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "database is unavailable").build_response()
