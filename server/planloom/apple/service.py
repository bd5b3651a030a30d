"""Turns Apple's callback into a user."""

import logging

from pydantic import TypeAdapter, ValidationError

from planloom.accounts.models import User
from planloom.accounts.schemas import MAX_DISPLAY_NAME_LENGTH, Email
from planloom.apple.client import AppleClient, AppleError, IdentityClaims
from planloom.apple.models import AppleIdentity
from planloom.apple.schemas import AppleSignInRequest
from planloom.auth.email_ownership import assign_verified_email, lock_email_holder
from planloom.auth.passwords import check_password
from planloom.database import get_session
from planloom.encryption import encrypt_text
from planloom.errors import ApiError, ErrorCode, ForbiddenError
from planloom.names import normalize_name
from planloom.oauth import handoff
from planloom.oauth.models import OAuthProvider
from planloom.schema import InputSchema

logger = logging.getLogger(__name__)

DEFAULT_DISPLAY_NAME = "Apple user"
_EMAIL_ADAPTER = TypeAdapter(Email)


class AppleName(InputSchema):
    first_name: str | None = None
    last_name: str | None = None


class AppleUser(InputSchema):
    """The callback's user parameter. It is unsigned, so its email is ignored."""

    name: AppleName


def authenticate_apple_user(
    client: AppleClient, request: AppleSignInRequest, callback_url: str
) -> User:
    session = get_session()
    response = handoff.read_authorization(OAuthProvider.APPLE, request)
    parameters = response.parameters
    try:
        claims = client.verify_identity_token(parameters.get("id_token", ""), response.secret)
        email = _get_verified_email(claims)
        is_first_sign_in = session.get(AppleIdentity, claims.sub) is None
        if email and is_first_sign_in and not request.creates_account:
            # Both codes are still unused, so the app can repeat the request with the user's answer.
            _verify_email_holder(email, request.password)
        handoff.consume_code(request)
        refresh_token = client.exchange_code(parameters["code"], callback_url, claims.sub)
    except AppleError as error:
        logger.warning("Apple sign-in failed: %s", error)
        raise ApiError(
            ErrorCode.AUTHORIZATION_FAILED, "Apple did not confirm the sign-in"
        ) from error

    identity = session.get(AppleIdentity, claims.sub)
    if identity is None:
        user = _join_or_create_user(email, parameters.get("user", ""))
        identity = AppleIdentity(subject=claims.sub, user_id=user.id)
        session.add(identity)
    identity.encrypted_refresh_token = encrypt_text(refresh_token)
    return session.get_one(User, identity.user_id)


def _verify_email_holder(email: str, password: str | None) -> None:
    """Verify an unverified account that has email: Apple proved the address, password the account.

    Without password, a stranger may have made the account, so it is neither joined nor released.
    """
    holder = lock_email_holder(email)
    if holder is None or holder.email_verified:
        return
    if password is None:
        raise ApiError(
            ErrorCode.UNVERIFIED_ACCOUNT_EXISTS,
            "An unverified account has this address; expected password or createsAccount",
            {"email": email},
        )
    if not holder.password_hash or not check_password(holder.password_hash, password):
        raise ForbiddenError("password is wrong", ErrorCode.WRONG_PASSWORD)
    assign_verified_email(holder, email)


def _join_or_create_user(verified_email: str | None, user_json: str) -> User:
    holder = lock_email_holder(verified_email) if verified_email else None
    if holder is not None and holder.email_verified:
        return holder
    user = User(display_name=_parse_display_name(user_json))
    session = get_session()
    session.add(user)
    session.flush()
    if verified_email:
        assign_verified_email(user, verified_email)
    return user


def _get_verified_email(claims: IdentityClaims) -> str | None:
    try:
        return _EMAIL_ADAPTER.validate_python(claims.email) if claims.email_verified else None
    except ValidationError:
        return None


def _parse_display_name(user_json: str) -> str:
    try:
        name = AppleUser.model_validate_json(user_json).name
    except ValidationError:
        return DEFAULT_DISPLAY_NAME
    full_name = normalize_name(f"{name.first_name or ''} {name.last_name or ''}")
    return full_name[:MAX_DISPLAY_NAME_LENGTH].rstrip() or DEFAULT_DISPLAY_NAME
