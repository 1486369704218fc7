"""Translates environment variables into the Flask configuration."""

from collections.abc import Mapping
from datetime import timedelta
from pathlib import Path
from typing import Any

from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

from sekimap.limits import MAX_FILE_BYTES

REQUIRED_SETTINGS = (
    "DATABASE_URL",
    "JWT_SECRET_KEY",
    "STORAGE_DIRECTORY",
    "PUBLIC_URL",
    "REDIS_URL",
    "MAIL_SERVER",
    "MAIL_DEFAULT_SENDER",
)
MIN_SECRET_LENGTH = 32
# MAX_CONTENT_LENGTH also counts the multipart boundaries and the other form fields.
MULTIPART_ENVELOPE_BYTES = 64 * 1024
REDIS_TIMEOUTS = {"socket_connect_timeout": 2.0, "socket_timeout": 2.0}


class ConfigurationError(SystemExit):
    """Ends the process with a one-line message instead of a traceback."""


def load_config(environment: Mapping[str, str]) -> dict[str, Any]:
    missing_names = [name for name in REQUIRED_SETTINGS if not environment.get(name)]
    if missing_names:
        raise ConfigurationError(f"Missing environment variables: {', '.join(missing_names)}")
    if len(environment["JWT_SECRET_KEY"]) < MIN_SECRET_LENGTH:
        raise ConfigurationError(f"JWT_SECRET_KEY needs at least {MIN_SECRET_LENGTH} characters")

    return {
        "SQLALCHEMY_DATABASE_URI": parse_database_url(environment["DATABASE_URL"]),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            "hide_parameters": True,
            "connect_args": {"connect_timeout": 5},
        },
        "JWT_SECRET_KEY": environment["JWT_SECRET_KEY"],
        "JWT_ACCESS_TOKEN_EXPIRES": timedelta(minutes=15),
        "JWT_REFRESH_TOKEN_EXPIRES": timedelta(days=90),
        "MAX_CONTENT_LENGTH": MAX_FILE_BYTES + MULTIPART_ENVELOPE_BYTES,
        "STORAGE_DIRECTORY": Path(environment["STORAGE_DIRECTORY"]).resolve(),
        "PUBLIC_URL": environment["PUBLIC_URL"].rstrip("/"),
        "TRUSTED_PROXY_COUNT": parse_integer(environment, "TRUSTED_PROXY_COUNT", default=0),
        "REDIS_URL": environment["REDIS_URL"],
        "SOCKETIO_MESSAGE_QUEUE": environment["REDIS_URL"],
        **load_mail_config(environment),
    }


def load_mail_config(environment: Mapping[str, str]) -> dict[str, Any]:
    uses_ssl = parse_boolean(environment, "MAIL_USE_SSL", default=False)
    uses_starttls = parse_boolean(environment, "MAIL_USE_TLS", default=not uses_ssl)
    if uses_ssl and uses_starttls:
        raise ConfigurationError("MAIL_USE_SSL and MAIL_USE_TLS cannot both be true")
    return {
        "MAIL_SERVER": environment["MAIL_SERVER"],
        "MAIL_PORT": parse_integer(environment, "MAIL_PORT", default=465 if uses_ssl else 587),
        "MAIL_USE_SSL": uses_ssl,
        "MAIL_USE_TLS": uses_starttls,
        "MAIL_USERNAME": environment.get("MAIL_USERNAME", ""),
        "MAIL_PASSWORD": environment.get("MAIL_PASSWORD", ""),
        "MAIL_DEFAULT_SENDER": environment["MAIL_DEFAULT_SENDER"],
    }


def parse_boolean(environment: Mapping[str, str], name: str, default: bool) -> bool:
    value = (environment.get(name) or str(default)).lower()
    if value not in ("true", "false"):
        raise ConfigurationError(f"{name} must be true or false")
    return value == "true"


def parse_integer(environment: Mapping[str, str], name: str, default: int) -> int:
    value = environment.get(name) or str(default)
    if not value.isdecimal():
        raise ConfigurationError(f"{name} must be a non-negative integer")
    return int(value)


def parse_database_url(database_url: str) -> URL:
    try:
        url = make_url(database_url)
    except (ArgumentError, ValueError):
        raise ConfigurationError("DATABASE_URL is not a valid URL") from None
    if url.get_backend_name() not in ("postgresql", "postgres"):
        raise ConfigurationError("DATABASE_URL must start with postgresql://")
    return url.set(drivername="postgresql+psycopg2")
