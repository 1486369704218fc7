"""Keeps Python's cycle collector from stalling a large push."""

import gc

# The default, 700, starts a collection several times during a large push.
ALLOCATION_THRESHOLD = 50_000


def configure_garbage_collection() -> None:
    """Call once the app is built, so that no collection scans the imported modules again."""
    gc.freeze()
    gc.set_threshold(ALLOCATION_THRESHOLD)
