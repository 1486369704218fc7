"""A gunicorn configuration that simulates a full volume without root.

While the file `full` exists in STORAGE_DIRECTORY, the kernel refuses every write to a file.
"""

import os
import resource
from pathlib import Path


def pre_request(_worker: object, _request: object) -> None:
    _, hard_limit = resource.getrlimit(resource.RLIMIT_FSIZE)
    is_full = Path(os.environ["STORAGE_DIRECTORY"], "full").exists()
    resource.setrlimit(resource.RLIMIT_FSIZE, (0 if is_full else hard_limit, hard_limit))
