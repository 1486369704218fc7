"""Factories for blueprints whose routes appear in the OpenAPI file."""

from flask import Response
from flask_openapi3.blueprint import APIBlueprint
from flask_openapi3.types import ResponseDict

from sekimap.accounts.sessions import authenticate_request
from sekimap.schemas import ErrorResponse

BEARER_SECURITY: list[dict[str, list[str]]] = [{"bearer": []}]
ERROR_RESPONSES: ResponseDict = {422: ErrorResponse, "default": ErrorResponse}


def get_operation_id(*, name: str, path: str, method: str) -> str:
    return name


def forbid_caching(response: Response) -> Response:
    """A phone's HTTP cache may otherwise answer a repeated pull with an earlier page."""
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def create_public_blueprint(name: str) -> APIBlueprint:
    return APIBlueprint(
        name, __name__, abp_responses=ERROR_RESPONSES, operation_id_callback=get_operation_id
    )


def create_authenticated_blueprint(name: str) -> APIBlueprint:
    """Every route requires an access token, which is checked before the body is read."""
    blueprint = create_public_blueprint(name)
    blueprint.abp_security = BEARER_SECURITY
    blueprint.before_request(authenticate_request)
    blueprint.after_request(forbid_caching)
    return blueprint
