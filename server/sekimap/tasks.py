"""The Celery application and its schedule."""

from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask, current_app
from kombu.exceptions import OperationalError

from sekimap.config import REDIS_TIMEOUTS

SCHEDULE = {
    "sekimap.people.delivery.queue_unsent_mail": crontab(),
    "sekimap.people.delivery.remove_expired_password_resets": crontab(minute=0),
    "sekimap.retention.remove_expired_projects": crontab(minute=0),
}


def init_tasks(app: Flask) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask, set_as_current=False)
    celery.conf.update(
        broker_url=app.config["REDIS_URL"],
        broker_transport_options={**REDIS_TIMEOUTS, "max_retries": 0},
        broker_connection_max_retries=None,
        task_publish_retry=False,
        task_ignore_result=True,
        imports=sorted({name.rpartition(".")[0] for name in SCHEDULE}),
        beat_schedule={
            name: {"task": name, "schedule": schedule} for name, schedule in SCHEDULE.items()
        },
    )
    app.extensions["celery"] = celery


def get_celery(app: Flask) -> Celery:
    celery: Celery = app.extensions["celery"]
    return celery


def queue_task(task: "Task[Any, Any]", *arguments: str) -> None:
    """Queues `task` if Redis is reachable. The schedule must pick up the work if it is not."""
    try:
        get_celery(current_app).tasks[task.name].delay(*arguments)
    except OperationalError:
        current_app.logger.warning("Cannot queue %s: Redis is unreachable", task.name)
