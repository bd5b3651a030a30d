from http import HTTPStatus

from flask import Response, request

from planloom.apple.client import AppleClient
from planloom.apple.schemas import AppleSignInRequest
from planloom.apple.service import authenticate_apple_user
from planloom.auth.routes import create_sign_in_response
from planloom.auth.schemas import SignInResponse
from planloom.auth.tokens import hash_token
from planloom.errors import NotFoundError
from planloom.http.rate_limits import limiter
from planloom.http.router import Router
from planloom.oauth import handoff
from planloom.oauth.models import OAuthProvider
from planloom.oauth.schemas import AuthorizationQuery
from planloom.services import get_services, get_settings

CALLBACK_PATH = "/auth/apple/callback"
MAX_CALLBACK_BODY_BYTES = 16 * 1024

router = Router()


@router.add_route("GET", "/auth/apple/authorize", status=HTTPStatus.SEE_OTHER, is_public=True)
@limiter.limit("300 per 10 minutes")
def start_apple_authorization(query: AuthorizationQuery) -> Response:
    """The app opens this in the browser, which is redirected to Apple."""
    client = _get_client()
    provider_request = handoff.start_authorization(OAuthProvider.APPLE, query)
    parameters = {
        "client_id": client.client_id,
        "redirect_uri": get_settings().get_public_url(CALLBACK_PATH),
        "response_type": "code id_token",
        "response_mode": "form_post",
        "scope": "name email",
        "state": provider_request.state,
        "nonce": provider_request.secret,
    }
    return handoff.create_redirect(client.authorization_url, parameters)


@router.add_route(
    "POST",
    CALLBACK_PATH,
    status=HTTPStatus.SEE_OTHER,
    is_public=True,
    max_body_bytes=MAX_CALLBACK_BODY_BYTES,
)
def receive_apple_callback() -> Response:
    """Apple's page posts its result here, and the browser is redirected to the app."""
    return handoff.complete_authorization(OAuthProvider.APPLE, request.form)


def get_grant_key() -> str:
    return hash_token(AppleSignInRequest.model_validate(request.get_json()).code)


@router.add_route("POST", "/auth/apple", is_public=True)
@limiter.limit("300 per 10 minutes")
@limiter.limit("10 per 10 minutes", key_func=get_grant_key)
def sign_in_with_apple(body: AppleSignInRequest) -> SignInResponse:
    callback_url = get_settings().get_public_url(CALLBACK_PATH)
    return create_sign_in_response(authenticate_apple_user(_get_client(), body, callback_url))


def _get_client() -> AppleClient:
    client = get_services().apple_client
    if client is None:
        raise NotFoundError("Integration", "appleSignIn")
    return client
