"""Email and password accounts."""

from http import HTTPStatus

from sqlalchemy import or_, select
from sqlalchemy.dialects.postgresql import insert

from planloom.accounts.models import User
from planloom.auth.email_ownership import EmailTakenError, send_verification_code
from planloom.auth.passwords import check_password, hash_password
from planloom.auth.schemas import SignUpRequest
from planloom.database import get_session
from planloom.errors import ApiError, ErrorCode

# Each account that a sign-in tries costs a hash, and an address can be released repeatedly.
MAX_CANDIDATE_COUNT = 3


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
        raise EmailTakenError
    send_verification_code(user, request.email)
    return user


def authenticate_user(email: str, password: str) -> User:
    """Try the account that has email, then those from which it was released."""
    statement = (
        select(User)
        .where(or_(User.email == email, User.released_email == email))
        .order_by(User.email.nulls_last(), User.created_at)
        .limit(MAX_CANDIDATE_COUNT)
        # The lock makes a concurrent password reset wait, so that it also ends the new session.
        .with_for_update(read=True)
    )
    for user in get_session().scalars(statement).all():
        if user.password_hash and check_password(user.password_hash, password):
            return user
    raise ApiError(
        ErrorCode.INVALID_CREDENTIALS, "email or password is wrong", status=HTTPStatus.UNAUTHORIZED
    )
