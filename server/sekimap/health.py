from typing import Any, Literal

from sqlalchemy import select

from sekimap.blueprints import create_public_blueprint
from sekimap.database import db
from sekimap.schemas import ResponseSchema

blueprint = create_public_blueprint("health")


class HealthResponse(ResponseSchema):
    status: Literal["ok"]


@blueprint.get("/health", responses={200: HealthResponse})
def get_health() -> dict[str, Any]:
    """Reports whether the server can query its database."""
    db.session.execute(select(1))
    return HealthResponse(status="ok").model_dump()
