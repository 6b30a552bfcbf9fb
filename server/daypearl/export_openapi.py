"""Writes server/openapi.json: `python -m daypearl.export_openapi`. Needs no database."""

import json
from pathlib import Path

from daypearl.application import create_app
from daypearl.settings import Settings

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi_document() -> str:
    app = create_app(Settings(database_url="postgresql://"))
    return json.dumps(app.openapi(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document(), encoding="utf-8")
