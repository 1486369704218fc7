"""`python -m sekimap.openapi` writes `openapi.json` from the routes and their schemas."""

import json
from pathlib import Path

from sekimap.app import create_api

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi() -> str:
    return json.dumps(create_api().api_doc, indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
