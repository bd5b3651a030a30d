from http import HTTPStatus

from flask import request

from planloom.accounts.models import User
from planloom.accounts.schemas import Account
from planloom.auth import email_ownership, password_changes, service
from planloom.auth.current_user import get_current_session, get_current_user
from planloom.auth.models import UserSession
from planloom.auth.schemas import (
    CodeRequest,
    PasswordChangeRequest,
    PasswordResetRequest,
    SignInRequest,
    SignInResponse,
    SignUpRequest,
    VerifyEmailRequest,
)
from planloom.auth.sessions import end_sessions, start_session
from planloom.auth.tokens import hash_token
from planloom.errors import InvalidFieldError
from planloom.http.rate_limits import get_account_key, limiter
from planloom.http.router import Router

router = Router()

limit_verification_codes = limiter.shared_limit(
    "5 per hour; 20 per day", "verification-codes", key_func=get_account_key
)


def get_email_key() -> str:
    """Return one key for all spellings of the body's email. It is hashed because it is logged."""
    return hash_token(CodeRequest.model_validate(request.get_json()).email)


@router.add_route("POST", "/auth/signup", status=HTTPStatus.CREATED, is_public=True)
@limiter.limit("200 per hour")
def sign_up(body: SignUpRequest) -> SignInResponse:
    return create_sign_in_response(service.register_user(body))


@router.add_route("POST", "/auth/login", is_public=True)
@limiter.limit("300 per 10 minutes")
@limiter.limit("10 per 10 minutes", key_func=get_email_key)
def sign_in(body: SignInRequest) -> SignInResponse:
    return create_sign_in_response(service.authenticate_user(body.email, body.password))


@router.add_route("POST", "/auth/logout")
def sign_out() -> None:
    end_sessions(UserSession.id == get_current_session().id)


@router.add_route("POST", "/auth/verification-code")
@limit_verification_codes
def resend_verification_code() -> None:
    user = get_current_user()
    if user.email and not user.email_verified:
        email_ownership.send_verification_code(user, user.email)


@router.add_route("POST", "/auth/email-addition-code")
@limit_verification_codes
@limiter.limit("5 per hour; 20 per day", key_func=get_email_key)
def send_email_addition_code(body: CodeRequest) -> None:
    """For an account without an email. It gets the address when it verifies the code."""
    user = get_current_user()
    if user.email:
        raise InvalidFieldError("email", "the account already has an address")
    email_ownership.send_verification_code(user, body.email)


@router.add_route("POST", "/auth/verify-email")
def verify_email(body: VerifyEmailRequest) -> Account:
    user = get_current_user()
    email_ownership.confirm_email(user, body.code)
    return Account.model_validate(user)


@router.add_route("POST", "/auth/password-reset-code", is_public=True)
@limiter.limit("200 per hour")
@limiter.limit("5 per hour; 10 per day", key_func=get_email_key)
def send_password_reset_code(body: CodeRequest) -> None:
    """The answer is the same whether or not email has an account."""
    password_changes.send_reset_code(body.email)


@router.add_route("POST", "/auth/password-reset", is_public=True)
@limiter.limit("300 per 10 minutes")
def reset_password(body: PasswordResetRequest) -> SignInResponse:
    return create_sign_in_response(password_changes.reset_password(body))


@router.add_route("POST", "/auth/password-change")
@limiter.limit("10 per 10 minutes", key_func=get_account_key)
def change_password(body: PasswordChangeRequest) -> None:
    password_changes.change_password(get_current_session(), body)


def create_sign_in_response(user: User) -> SignInResponse:
    return SignInResponse(token=start_session(user), user=Account.model_validate(user))
