"""Counts attempts in Redis, so that a limit holds across all server processes.

While Redis is unreachable each process counts by itself, so sign-in stays possible and limited.
"""

import hashlib
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import TypeVar

import limits
from flask import Flask, current_app, request
from limits.storage import MemoryStorage, storage_from_string
from limits.strategies import FixedWindowRateLimiter, RateLimiter
from redis import RedisError

from sekimap.config import REDIS_TIMEOUTS
from sekimap.errors import ApiError, ErrorCode

Result = TypeVar("Result")


@dataclass(frozen=True)
class RateLimit:
    """`rate` has the notation of the `limits` package, such as `10 per 15 minutes`."""

    name: str
    rate: str

    def consume(self, *identifiers: str) -> None:
        """Counts one attempt, and raises when it exceeds the limit."""
        item, key = self.build_arguments(identifiers)
        if not call_limiter(lambda limiter: limiter.hit(item, key)):
            raise ApiError(ErrorCode.RATE_LIMITED)

    def reset(self, *identifiers: str) -> None:
        item, key = self.build_arguments(identifiers)
        call_limiter(lambda limiter: limiter.clear(item, key))

    @contextmanager
    def count_failure(self, *identifiers: str) -> Iterator[None]:
        """Refuses the block once the limit is reached, and counts it if it raises `ApiError`."""
        item, key = self.build_arguments(identifiers)
        if not call_limiter(lambda limiter: limiter.test(item, key)):
            raise ApiError(ErrorCode.RATE_LIMITED)
        try:
            yield
        except ApiError:
            self.consume(*identifiers)
            raise

    def build_arguments(self, identifiers: tuple[str, ...]) -> tuple[limits.RateLimitItem, str]:
        # Hashing keeps e-mail and network addresses out of Redis.
        digest = hashlib.sha256(repr(identifiers).encode()).hexdigest()
        return limits.parse(self.rate), f"{self.name}/{digest}"


def call_limiter(operation: Callable[[RateLimiter], Result]) -> Result:
    shared_limiter, local_limiter = current_app.extensions["rate_limiters"]
    try:
        return operation(shared_limiter)
    except RedisError as error:
        current_app.logger.warning("Rate limits are per process: %s", type(error).__name__)
        return operation(local_limiter)


def get_client_address() -> str:
    """Behind a proxy this is correct only when TRUSTED_PROXY_COUNT is set."""
    return request.remote_addr or "unknown"


def init_rate_limits(app: Flask) -> None:
    storages = storage_from_string(app.config["REDIS_URL"], **REDIS_TIMEOUTS), MemoryStorage()
    app.extensions["rate_limiters"] = [FixedWindowRateLimiter(storage) for storage in storages]
