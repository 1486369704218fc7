from typing import Any

from flask import Response

from sekimap.accounts.sessions import get_current_user
from sekimap.blueprints import create_authenticated_blueprint
from sekimap.sync.pull import pull_page
from sekimap.sync.push import push_changes
from sekimap.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse

blueprint = create_authenticated_blueprint("sync")


@blueprint.post("/sync/push", responses={200: PushResponse})
def push_records(body: PushRequest) -> dict[str, Any]:
    """Applies a device's changes in order, and returns one result for each."""
    return {"results": push_changes(get_current_user(), body)}


@blueprint.get("/sync/pull", responses={200: PullResponse})
def pull_records(query: PullQuery) -> Response:
    """Returns the next page of records that changed after the cursor `since`."""
    return Response(pull_page(get_current_user(), query.since), mimetype="application/json")
