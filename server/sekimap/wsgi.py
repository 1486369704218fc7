"""The production entry point: `gunicorn sekimap.wsgi:app` and `flask --app sekimap.wsgi`."""

import gc
import os

from sekimap.app import create_app
from sekimap.config import load_config
from sekimap.database import verify_connection

app = create_app(load_config(os.environ))
verify_connection(app)
# A full garbage collection would otherwise scan every imported module, and stall a large push.
gc.freeze()
