from http import HTTPStatus
from uuid import UUID

from flask import Response, request

from planloom.auth.current_user import get_current_user
from planloom.http.responses import create_json_response
from planloom.http.router import Router
from planloom.projects.access import load_project
from planloom.tasks.card_schema import Board
from planloom.tasks.cards import load_cards

router = Router()


@router.add_route("GET", "/projects/<uuid:project_id>/board", response_schema=Board)
def get_board(project_id: UUID) -> Response:
    """Return every card. The ETag is the revision: If-None-Match: W/"<revision>" gives 304."""
    # The cards are read after the revision, so they are never older than it.
    revision = load_project(get_current_user(), project_id).revision
    if request.if_none_match.contains_weak(str(revision)):
        response = Response(status=HTTPStatus.NOT_MODIFIED)
    else:
        response = create_json_response(Board(revision=revision, tasks=load_cards(project_id)))
    response.set_etag(str(revision), weak=True)
    return response
