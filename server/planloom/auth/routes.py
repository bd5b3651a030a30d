from http import HTTPStatus

from planloom.accounts.models import User
from planloom.accounts.schemas import Account
from planloom.auth import service
from planloom.auth.current_user import get_current_session, get_current_user
from planloom.auth.models import UserSession
from planloom.auth.schemas import SignInRequest, SignInResponse, SignUpRequest, VerifyEmailRequest
from planloom.auth.sessions import end_sessions, start_session
from planloom.http.rate_limits import get_account_key, get_email_key, limiter
from planloom.http.router import Router

router = Router()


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
@limiter.limit("5 per hour; 20 per day", key_func=get_account_key)
def resend_verification_code() -> None:
    user = get_current_user()
    if not user.email_verified:
        service.send_verification_code(user)


@router.add_route("POST", "/auth/verify-email")
def verify_email(body: VerifyEmailRequest) -> Account:
    user = get_current_user()
    service.confirm_email(user, body.code)
    return Account.model_validate(user)


def create_sign_in_response(user: User) -> SignInResponse:
    return SignInResponse(token=start_session(user), user=Account.model_validate(user))
