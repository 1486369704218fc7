from collections.abc import Iterator
from contextlib import contextmanager

from sekimap.accounts.schemas import normalize_email
from sekimap.rate_limits import RateLimit, get_client_address

# The strict limit is per client address, so that one client cannot lock an account for the others.
ACCOUNT_AND_ADDRESS_LIMIT = RateLimit("sign-in-account-address", "10 per 15 minutes")
ACCOUNT_LIMIT = RateLimit("sign-in-account", "100 per hour")
# An office shares one address, so only its failures count.
ADDRESS_LIMIT = RateLimit("sign-in-address", "100 per 15 minutes")


@contextmanager
def limit_password_attempts(email: str) -> Iterator[None]:
    """Wraps the check of a password for `email`, which raises `ApiError` for a wrong one."""
    email, client_address = normalize_email(email), get_client_address()
    with ADDRESS_LIMIT.count_failure(client_address):
        # Counting before the check keeps concurrent guesses within the limit.
        ACCOUNT_AND_ADDRESS_LIMIT.consume(email, client_address)
        with ACCOUNT_LIMIT.count_failure(email):
            yield
    ACCOUNT_AND_ADDRESS_LIMIT.reset(email, client_address)
