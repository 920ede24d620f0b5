from flask import Response

from threepot.routes.blueprints import create_blueprint, create_json_response, get_user_id
from threepot.schemas.sync import SyncQuery, SyncRequest, SyncResponse
from threepot.services.sync_pull import pull_changes
from threepot.services.sync_push import push_changes

blueprint = create_blueprint("sync")


@blueprint.get("/sync", responses={200: SyncResponse})
def get_changes(query: SyncQuery) -> Response:
    """Return one page of the changes after `sinceRevision`."""
    return create_json_response(pull_changes(get_user_id(), query.since_revision, rejections=[]))


@blueprint.put("/sync", responses={200: SyncResponse})
def put_changes(body: SyncRequest) -> Response:
    """Apply `changes`, then return one page of the changes after `sinceRevision`."""
    rejections = push_changes(get_user_id(), body.changes)
    return create_json_response(pull_changes(get_user_id(), body.since_revision, rejections))
