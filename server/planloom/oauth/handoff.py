"""The three steps of an authorization. A provider's routes call one each.

1. The app opens the provider's route in the browser: start_authorization, then a redirect to the
   provider.
2. The provider calls back: complete_authorization redirects to the app with a single-use code.
3. The app sends that code and its PKCE verifier: redeem_authorization returns the callback's
   parameters, which the caller exchanges with the provider.

The state is a database row, because a cross-site POST carries no SameSite cookie.
"""

import hashlib
import json
import secrets
from base64 import urlsafe_b64encode
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from urllib.parse import quote, urlencode

from flask import Response
from sqlalchemy import delete, select

from planloom.auth.tokens import generate_token, hash_token
from planloom.clock import get_now
from planloom.database import commit_transaction, get_session
from planloom.encryption import decrypt_text, encrypt_text
from planloom.errors import ApiError, ErrorCode, InvalidFieldError
from planloom.oauth.models import OAuthProvider, PendingAuthorization
from planloom.oauth.schemas import AuthorizationGrant, AuthorizationQuery
from planloom.services import get_services

AUTHORIZATION_LIFETIME = timedelta(minutes=30)
CODE_LIFETIME = timedelta(minutes=5)
CANCELLATION_ERRORS = {"access_denied", "user_cancelled_authorize"}
EXPIRED_PAGE_TEXT = "This page has expired. Close it and try again in Planloom."


@dataclass(frozen=True)
class ProviderRequest:
    state: str
    # A random value that ProviderResponse returns: the provider's nonce or PKCE verifier.
    secret: str


@dataclass(frozen=True)
class ProviderResponse:
    # The callback's parameters. They include "code", and are unverified input.
    parameters: dict[str, str]
    secret: str


def start_authorization(provider: OAuthProvider, query: AuthorizationQuery) -> ProviderRequest:
    if not get_services().redirect_uri_pattern.fullmatch(query.redirect_uri):
        raise InvalidFieldError("redirect_uri", "expected one of the app's redirect URIs")
    provider_request = ProviderRequest(state=generate_token(), secret=generate_token())
    get_session().add(
        PendingAuthorization(
            provider=provider,
            provider_state_hash=hash_token(provider_request.state),
            encrypted_secret=encrypt_text(provider_request.secret),
            app_state=query.state,
            app_code_challenge=query.code_challenge,
            app_redirect_uri=query.redirect_uri,
            expires_at=get_now() + AUTHORIZATION_LIFETIME,
        )
    )
    return provider_request


def complete_authorization(provider: OAuthProvider, parameters: Mapping[str, str]) -> Response:
    """Store the callback's query or form parameters and redirect to the app."""
    session = get_session()
    authorization = session.scalar(
        select(PendingAuthorization)
        .where(
            PendingAuthorization.provider == provider,
            PendingAuthorization.provider_state_hash == hash_token(parameters.get("state", "")),
            PendingAuthorization.code_hash.is_(None),
            PendingAuthorization.expires_at > get_now(),
        )
        .with_for_update()
    )
    if authorization is None:
        return Response(EXPIRED_PAGE_TEXT, HTTPStatus.BAD_REQUEST, mimetype="text/plain")

    if parameters.get("code"):
        result = {"code": generate_token()}
        authorization.code_hash = hash_token(result["code"])
        authorization.encrypted_parameters = encrypt_text(json.dumps(dict(parameters.items())))
        authorization.expires_at = get_now() + CODE_LIFETIME
    else:
        is_canceled = parameters.get("error") in CANCELLATION_ERRORS
        result = {"error": "access_denied" if is_canceled else "server_error"}
        session.delete(authorization)
    return create_redirect(
        authorization.app_redirect_uri, {**result, "state": authorization.app_state}
    )


def read_authorization(provider: OAuthProvider, grant: AuthorizationGrant) -> ProviderResponse:
    """Check grant, or raise AUTHORIZATION_FAILED. Only a wrong verifier uses up the code.

    It commits, so that the caller holds no pooled connection while it calls the provider.
    """
    authorization = get_session().scalar(
        select(PendingAuthorization).where(
            PendingAuthorization.provider == provider,
            PendingAuthorization.code_hash == hash_token(grant.code),
            PendingAuthorization.expires_at > get_now(),
        )
    )
    if authorization is None or authorization.encrypted_parameters is None:
        raise ApiError(ErrorCode.AUTHORIZATION_FAILED, "code is wrong, expired or already used")
    code_challenge = compute_code_challenge(grant.code_verifier)
    if not secrets.compare_digest(code_challenge, authorization.app_code_challenge):
        consume_code(grant)
        raise ApiError(ErrorCode.AUTHORIZATION_FAILED, "codeVerifier does not match code_challenge")
    commit_transaction()
    return ProviderResponse(
        parameters=json.loads(decrypt_text(authorization.encrypted_parameters)),
        secret=decrypt_text(authorization.encrypted_secret),
    )


def consume_code(grant: AuthorizationGrant) -> None:
    """Delete the code and commit. Of concurrent requests, all but one get AUTHORIZATION_FAILED."""
    authorization_id = get_session().scalar(
        delete(PendingAuthorization)
        .where(PendingAuthorization.code_hash == hash_token(grant.code))
        .returning(PendingAuthorization.id)
    )
    if authorization_id is None:
        raise ApiError(ErrorCode.AUTHORIZATION_FAILED, "code is already used")
    commit_transaction()


def redeem_authorization(provider: OAuthProvider, grant: AuthorizationGrant) -> ProviderResponse:
    response = read_authorization(provider, grant)
    consume_code(grant)
    return response


def compute_code_challenge(code_verifier: str) -> str:
    """Return the S256 challenge of RFC 7636."""
    return urlsafe_b64encode(hashlib.sha256(code_verifier.encode()).digest()).decode().rstrip("=")


def create_redirect(url: str, parameters: Mapping[str, str]) -> Response:
    # Apple requires %20, not +, between scopes.
    location = f"{url}?{urlencode(parameters, quote_via=quote)}"
    return Response(status=HTTPStatus.SEE_OTHER, headers={"Location": location})
