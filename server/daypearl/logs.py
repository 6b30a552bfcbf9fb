"""Logging that keeps health data, emails and tokens out of the output."""

import logging
import traceback


def log_exception(logger: logging.Logger, operation: str, error: Exception) -> None:
    """Log the class and stack of error. Its message is omitted because it can quote user data."""
    stack = "".join(traceback.format_tb(error.__traceback__))
    logger.error("%s failed with %s\n%s", operation, type(error).__name__, stack.rstrip())


def remove_query_string(record: logging.LogRecord) -> bool:
    """Filter for the access log: the query of DELETE /entries/{id} holds a journal date."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            argument.partition("?")[0] if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("uvicorn.access").addFilter(remove_query_string)
