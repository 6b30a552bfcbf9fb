import logging

from starlette.datastructures import MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from daypearl.errors import ErrorResponse, create_error_response
from daypearl.logs import log_exception

logger = logging.getLogger(__name__)

MAX_BODY_BYTES = 1024 * 1024


def check_body_size(byte_count: int, max_byte_count: int) -> None:
    if byte_count > max_byte_count:
        raise HTTPException(413, f"Request body exceeds {max_byte_count} bytes")


class BodySizeLimitMiddleware:
    """Stops reading at MAX_BODY_BYTES. Starlette's own limit answers in plain text, not JSON."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_with_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            check_body_size(byte_count, MAX_BODY_BYTES)
            return message

        await self.app(scope, receive_with_limit, send)


class UnhandledErrorMiddleware:
    """Answers 500. Starlette's own handler re-raises, and uvicorn would log the error's message."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        try:
            await self.app(scope, receive, send)
        except Exception as error:
            log_exception(logger, "Request", error)
            response = create_error_response(500, ErrorResponse(message="Internal server error"))
            await response(scope, receive, send)


class NoStoreMiddleware:
    """Keeps responses out of the phone's HTTP cache, which is unencrypted and survives sign-out."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Cache-Control"] = "no-store"
            await send(message)

        await self.app(scope, receive, send_with_header)
