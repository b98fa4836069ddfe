"""Removes share and reset tokens from the request paths that uvicorn logs."""

import logging
import re

# The second alternative finds a token in a mistyped URL.
TOKEN_PATTERN = re.compile(r"(/(?:s|shares|reset-password)/)[^/?\s]+|[0-9a-f]{32,}", re.IGNORECASE)


def redact_tokens(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            TOKEN_PATTERN.sub(r"\1[redacted]", argument) if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def install_log_redaction() -> None:
    # uvicorn logs WebSocket handshakes to its error logger.
    for logger_name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(logger_name).addFilter(redact_tokens)
