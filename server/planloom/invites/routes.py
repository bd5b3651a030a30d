from http import HTTPStatus
from uuid import UUID

from flask import Response, render_template

from planloom.auth.current_user import get_current_user
from planloom.http.rate_limits import get_account_key, limiter
from planloom.http.router import Router
from planloom.invites import joining, links
from planloom.invites.codes import parse_code
from planloom.invites.schemas import CurrentInvite, InviteCode, InvitePreview
from planloom.projects.access import load_project
from planloom.projects.schemas import ProjectDetail
from planloom.realtime.events import publish_project_change
from planloom.realtime.schemas import ProjectTopic

router = Router()

# Both routes that reveal whether a code exists count against the same limits.
limit_lookups_by_address = limiter.shared_limit("1000 per hour", "invite_address")
limit_lookups_by_account = limiter.shared_limit(
    "20 per 10 minutes; 100 per day", "invite_account", key_func=get_account_key
)


@router.add_route("GET", "/projects/<uuid:project_id>/invite")
def get_invite(project_id: UUID) -> CurrentInvite:
    return links.load_current_invite(load_project(get_current_user(), project_id, owner_only=True))


@router.add_route("PUT", "/projects/<uuid:project_id>/invite")
@limiter.limit("120 per hour", key_func=get_account_key)
def renew_invite(project_id: UUID) -> CurrentInvite:
    project = load_project(get_current_user(), project_id, owner_only=True, for_update=True)
    links.renew_invite(project)
    publish_project_change(project, ProjectTopic.PROJECT)
    return links.load_current_invite(project)


@router.add_route("DELETE", "/projects/<uuid:project_id>/invite")
def revoke_invite(project_id: UUID) -> CurrentInvite:
    project = load_project(
        get_current_user(), project_id, owner_only=True, for_update=True, allow_archived=True
    )
    links.revoke_invite(project)
    publish_project_change(project, ProjectTopic.PROJECT)
    return CurrentInvite(link=None)


@router.add_route("POST", "/invites/preview")
@limit_lookups_by_address
@limit_lookups_by_account
def preview_invite(body: InviteCode) -> InvitePreview:
    return joining.load_invite_preview(get_current_user(), body.code)


@router.add_route("POST", "/invites/accept")
@limit_lookups_by_address
@limit_lookups_by_account
def accept_invite(body: InviteCode) -> ProjectDetail:
    return ProjectDetail.model_validate(joining.join_project(get_current_user(), body.code))


@router.add_route("GET", "/join/<code>", is_public=True)
def get_invite_page(code: str) -> Response:
    """The HTML page of an invite link. It reads no row, so it cannot be used to guess codes."""
    canonical_code = parse_code(code)
    return Response(
        render_template("invites/templates/join.html", code=canonical_code),
        HTTPStatus.OK if canonical_code else HTTPStatus.NOT_FOUND,
        {"Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'"},
    )
