"""Production entry point: `uvicorn daypearl.main:app`."""

from daypearl.application import create_app
from daypearl.settings import Settings

app = create_app(Settings())
