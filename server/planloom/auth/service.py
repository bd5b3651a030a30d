"""Email and password accounts."""

from http import HTTPStatus

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from planloom.accounts.models import User
from planloom.auth.email_ownership import send_verification_code
from planloom.auth.passwords import check_password, hash_password
from planloom.auth.schemas import SignUpRequest
from planloom.database import get_session
from planloom.errors import ApiError, ErrorCode


def register_user(request: SignUpRequest) -> User:
    user = get_session().scalar(
        insert(User)
        .values(
            email=request.email,
            password_hash=hash_password(request.password),
            display_name=request.display_name,
            time_zone=request.time_zone,
        )
        .on_conflict_do_nothing(index_elements=["email"])
        .returning(User)
    )
    if user is None:
        raise ApiError(ErrorCode.EMAIL_TAKEN, "email already belongs to an account")
    send_verification_code(user, request.email)
    return user


def authenticate_user(email: str, password: str) -> User:
    # The lock makes a concurrent password reset wait, so that it also ends the new session.
    user = get_session().scalar(select(User).where(User.email == email).with_for_update(read=True))
    if user is None or not user.password_hash or not check_password(user.password_hash, password):
        raise ApiError(
            ErrorCode.INVALID_CREDENTIALS,
            "email or password is wrong",
            status=HTTPStatus.UNAUTHORIZED,
        )
    return user
