"""Creates and migrates the development database, then serves the API."""

from argparse import ArgumentParser

import email_validator
import uvicorn

from dev.server.application import DevSettings, create_dev_app
from dev.server.database import (
    create_database_if_missing,
    exit_on_database_error,
    get_database_url,
    migrate_database,
)
from dev.server.entitlement import create_entitlement_table


def main() -> None:
    parser = ArgumentParser(prog="python -m dev.server", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    arguments = parser.parse_args()

    database_url = get_database_url()
    with exit_on_database_error():
        create_database_if_missing(database_url)
        migrate_database(database_url)
        create_entitlement_table(database_url)

    # Accepts test logins under the reserved .test domain.
    email_validator.TEST_ENVIRONMENT = True
    app = create_dev_app(DevSettings(database_url=database_url))
    uvicorn.run(app, host=arguments.host, port=arguments.port, log_level="warning")


if __name__ == "__main__":
    main()
