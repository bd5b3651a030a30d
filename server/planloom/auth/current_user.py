"""Identifies the caller of a request, through Flask-Login."""

from http import HTTPStatus
from typing import cast

from flask import Flask, Request
from flask_login import LoginManager, current_user

from planloom.accounts.models import User
from planloom.auth.models import UserSession
from planloom.auth.sessions import find_session
from planloom.errors import ApiError, ErrorCode


def configure_login(app: Flask) -> None:
    login_manager = LoginManager(app)
    login_manager.session_protection = None
    login_manager.request_loader(_load_session)


def get_current_session() -> UserSession:
    if not current_user.is_authenticated:
        raise ApiError(
            ErrorCode.UNAUTHENTICATED,
            "The bearer token is missing, invalid or expired",
            status=HTTPStatus.UNAUTHORIZED,
        )
    return cast(UserSession, current_user)


def get_current_user() -> User:
    return get_current_session().user


def _load_session(request: Request) -> UserSession | None:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        return None
    return find_session(authorization.token)
