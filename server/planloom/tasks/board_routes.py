from http import HTTPStatus
from uuid import UUID

from flask import Response, request

from planloom.auth.current_user import get_current_user
from planloom.http.router import Router
from planloom.projects.access import load_project
from planloom.tasks.card_schema import Board
from planloom.tasks.cards import load_cards_json

router = Router()


@router.add_route("GET", "/projects/<uuid:project_id>/board", response_schema=Board)
def get_board(project_id: UUID) -> Response:
    """Return every card. The ETag is the revision: If-None-Match: W/"<revision>" gives 304."""
    # The cards are read after the revision, so they are never older than it.
    revision = load_project(get_current_user(), project_id).revision
    if request.if_none_match.contains_weak(str(revision)):
        response = Response(status=HTTPStatus.NOT_MODIFIED)
    else:
        body = f'{{"revision":{revision},"tasks":{load_cards_json(project_id)}}}'
        response = Response(body, mimetype="application/json")
    response.set_etag(str(revision), weak=True)
    return response
