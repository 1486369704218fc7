"""The application factory."""

from collections.abc import Mapping
from typing import Any

from flask_mail import Mail
from flask_openapi3.models.info import Info
from flask_openapi3.openapi import OpenAPI
from werkzeug.middleware.proxy_fix import ProxyFix

from sekimap import health
from sekimap.accounts import auth_routes
from sekimap.accounts.commands import create_company_command
from sekimap.accounts.sessions import jwt
from sekimap.database import init_database
from sekimap.error_handlers import handle_validation_error, register_error_handlers
from sekimap.files import routes as file_routes
from sekimap.json_requests import init_json_requests
from sekimap.live_updates import init_live_updates
from sekimap.people import (
    account_routes,
    code_routes,
    invitation_routes,
    landing_pages,
    partner_routes,
    user_routes,
)
from sekimap.rate_limits import init_rate_limits
from sekimap.request_logging import init_request_logging
from sekimap.schemas import ErrorResponse
from sekimap.sync import routes as sync_routes
from sekimap.sync.commands import advance_epoch_command
from sekimap.tasks import init_tasks


def create_api() -> OpenAPI:
    """Registers the routes only, so that the OpenAPI file can be written without settings."""
    app = OpenAPI(
        "sekimap",
        info=Info(title="Sekimap API", version="1.0.0"),
        security_schemes={"bearer": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}},
        validation_error_model=ErrorResponse,
        validation_error_callback=handle_validation_error,
        doc_ui=False,
        static_folder=None,
    )
    app.register_api(health.blueprint)
    app.register_api(auth_routes.blueprint)
    app.register_api(sync_routes.blueprint)
    app.register_api(file_routes.blueprint)
    app.register_api(account_routes.blueprint)
    app.register_api(code_routes.blueprint)
    app.register_api(invitation_routes.blueprint)
    app.register_api(partner_routes.blueprint)
    app.register_api(user_routes.blueprint)
    app.register_blueprint(landing_pages.blueprint)
    return app


def create_app(config: Mapping[str, Any]) -> OpenAPI:
    """`config` is the result of `sekimap.config.load_config`."""
    app = create_api()
    app.config.from_mapping(config)

    init_request_logging(app)
    init_json_requests(app)
    init_database(app)
    jwt.init_app(app)
    register_error_handlers(app)
    Mail(app)
    init_tasks(app)
    init_rate_limits(app)
    init_live_updates(app)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=config["TRUSTED_PROXY_COUNT"], x_proto=0
    )

    app.cli.add_command(create_company_command)
    app.cli.add_command(advance_epoch_command)
    return app
