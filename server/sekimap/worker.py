"""The Celery entry point: `celery --app sekimap.worker worker`, and `beat` for the schedule."""

from sekimap.tasks import get_celery
from sekimap.wsgi import app as flask_app

app = get_celery(flask_app)
app.set_default()
