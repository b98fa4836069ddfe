"""The exception that services raise, and the HTTP status of each error code."""

from collections.abc import Mapping
from typing import Any

from fastapi.responses import JSONResponse

from pawcours.schemas.errors import ErrorCode, ErrorResponse

STATUS_BY_CODE = {
    ErrorCode.INVALID_RESET_TOKEN: 400,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.INVALID_TOKEN: 401,
    ErrorCode.WRONG_PASSWORD: 403,
    ErrorCode.COURSE_NOT_FOUND: 404,
    ErrorCode.THUMBNAIL_NOT_FOUND: 404,
    ErrorCode.SHARE_NOT_FOUND: 404,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.EMAIL_TAKEN: 409,
    ErrorCode.VERSION_CONFLICT: 409,
    ErrorCode.REQUEST_TOO_LARGE: 413,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.LIMIT_EXCEEDED: 422,
    ErrorCode.INVALID_THUMBNAIL: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ApiError(Exception):
    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        field: str | None = None,
        limit: int | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.body = ErrorResponse(code=code, message=message, field=field, limit=limit)
        self.headers = headers

    def build_response(self) -> JSONResponse:
        content = self.body.model_dump(exclude_none=True)
        return JSONResponse(content, STATUS_BY_CODE[self.body.code], self.headers)


def declare_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument that lists status_codes in OpenAPI."""
    return {status_code: {"model": ErrorResponse} for status_code in status_codes}
