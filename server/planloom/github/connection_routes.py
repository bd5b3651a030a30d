"""Connects and disconnects a user's GitHub account."""

import logging
from http import HTTPStatus
from uuid import UUID

from flask import Response, request
from sqlalchemy import select

from planloom.accounts.models import User
from planloom.auth.current_user import get_current_user
from planloom.database import get_session
from planloom.errors import ApiError
from planloom.github.connections import remove_connection, save_connection
from planloom.github.models import GitHubRepository
from planloom.github.oauth_app import REQUIRED_SCOPE
from planloom.github.repositories import relink_repository
from planloom.github.tokens import get_oauth_app
from planloom.http.rate_limits import get_account_key, limiter
from planloom.http.router import Router
from planloom.jobs import QueueName, define_job
from planloom.oauth import handoff
from planloom.oauth.models import OAuthProvider
from planloom.oauth.schemas import AuthorizationGrant, AuthorizationQuery
from planloom.projects.models import Project
from planloom.services import get_settings

logger = logging.getLogger(__name__)

CALLBACK_PATH = "/github/callback"

router = Router()


@router.add_route("GET", "/github/authorize", status=HTTPStatus.SEE_OTHER, is_public=True)
@limiter.limit("300 per 10 minutes")
def start_github_authorization(query: AuthorizationQuery) -> Response:
    """The app opens this in the browser, which is redirected to GitHub."""
    oauth_app = get_oauth_app()
    provider_request = handoff.start_authorization(OAuthProvider.GITHUB, query)
    parameters = {
        "client_id": oauth_app.client_id,
        "redirect_uri": get_settings().get_public_url(CALLBACK_PATH),
        "scope": REQUIRED_SCOPE,
        "state": provider_request.state,
        "code_challenge": handoff.compute_code_challenge(provider_request.secret),
        "code_challenge_method": "S256",
    }
    return handoff.create_redirect(oauth_app.authorization_url, parameters)


@router.add_route("GET", CALLBACK_PATH, status=HTTPStatus.SEE_OTHER, is_public=True)
def receive_github_callback() -> Response:
    """GitHub redirects here, and the browser is redirected to the app."""
    return handoff.complete_authorization(OAuthProvider.GITHUB, request.args)


@router.add_route("POST", "/github/connection")
@limiter.limit("30 per 10 minutes", key_func=get_account_key)
def connect_github(body: AuthorizationGrant) -> None:
    user_id = get_current_user().id
    response = handoff.redeem_authorization(OAuthProvider.GITHUB, body)
    callback_url = get_settings().get_public_url(CALLBACK_PATH)
    tokens = get_oauth_app().exchange_code(
        response.parameters["code"], response.secret, callback_url
    )
    save_connection(user_id, tokens)
    unlinked_projects = (
        select(Project.id)
        .join(GitHubRepository)
        .where(Project.owner_id == user_id, GitHubRepository.connected_user_id.is_(None))
    )
    for project_id in get_session().scalars(unlinked_projects):
        relink_github_project.enqueue(project_id)


@router.add_route("DELETE", "/github/connection")
def disconnect_github() -> None:
    """Revoke the grant and mark the caller's projects as unlinked."""
    remove_connection(get_current_user().id)


@define_job(QueueName.LONG)
def relink_github_project(project_id: UUID) -> None:
    """If this fails, the project stays unlinked and its owner can retry in the app."""
    session = get_session()
    if project := session.get(Project, project_id):
        try:
            relink_repository(project, session.get_one(User, project.owner_id))
        except ApiError as error:
            logger.info("Project %s stays unlinked: %s", project_id, error)
