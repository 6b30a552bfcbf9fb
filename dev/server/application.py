from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from daypearl.application import create_app
from daypearl.settings import Settings
from dev.server import entitlement


class DevSettings(Settings):
    # Every test and preview client shares the loopback address.
    rate_limit_per_address: int = 100_000


class ConsoleMailer:
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        print(f"Mail to {recipient}: {subject}\n{body}", flush=True)


def create_dev_app(settings: Settings) -> FastAPI:
    """Build the production application with CORS, printed mail and the entitlement routes."""
    app = create_app(settings, mailer=None if settings.smtp_host else ConsoleMailer())
    app.include_router(entitlement.router)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
