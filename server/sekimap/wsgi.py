"""The production entry point: `gunicorn sekimap.wsgi:app` and `flask --app sekimap.wsgi`."""

import os

from sekimap.app import create_app
from sekimap.config import load_config
from sekimap.database import verify_connection
from sekimap.garbage_collection import configure_garbage_collection

app = create_app(load_config(os.environ))
verify_connection(app)
configure_garbage_collection()
