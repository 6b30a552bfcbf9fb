import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from daypearl.account.router import router as account_router
from daypearl.auth.router import router as auth_router
from daypearl.changes.router import router as changes_router
from daypearl.cleanup import run_periodic_cleanup
from daypearl.database import create_database_engine
from daypearl.doses.router import router as doses_router
from daypearl.entries.router import router as entries_router
from daypearl.errors import register_error_handlers
from daypearl.guidance.router import router as guidance_router
from daypearl.health.router import router as health_router
from daypearl.logs import configure_logging
from daypearl.mail.mailer import Mailer, SmtpMailer
from daypearl.middleware import BodySizeLimitMiddleware, NoStoreMiddleware, UnhandledErrorMiddleware
from daypearl.packs.router import router as packs_router
from daypearl.profile.router import router as profile_router
from daypearl.settings import Settings

ROUTERS = (
    entries_router,
    doses_router,
    packs_router,
    profile_router,
    changes_router,
    auth_router,
    account_router,
    guidance_router,
    health_router,
)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    cleanup_task = asyncio.create_task(
        run_periodic_cleanup(app.state.engine, app.state.settings.cleanup_interval_seconds)
    )
    yield
    cleanup_task.cancel()
    with suppress(asyncio.CancelledError):
        await cleanup_task
    await app.state.engine.dispose()


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_app(settings: Settings, mailer: Mailer | None = None) -> FastAPI:
    """Build the application. It connects to the database on the first request."""
    configure_logging()
    app = FastAPI(
        title="Daypearl API",
        version="1.0.0",
        lifespan=manage_lifespan,
        generate_unique_id_function=get_operation_id,
        # The documentation pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
        # OTEL_* variables must not start an exporter: spans and logs can hold request data.
        telemetry={"auto_configure": False},
    )
    app.state.settings = settings
    app.state.engine = create_database_engine(settings)
    app.state.mailer = mailer or SmtpMailer(settings)
    app.add_middleware(BodySizeLimitMiddleware)
    app.add_middleware(UnhandledErrorMiddleware)
    # The last middleware added is the outermost, so it also covers the 500 response.
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
