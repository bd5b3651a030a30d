"""Email and password accounts."""

from http import HTTPStatus

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from planloom.accounts.models import User
from planloom.auth.mailed_codes import CODE_LIFETIME_MINUTES, issue_code, redeem_code
from planloom.auth.models import CodePurpose
from planloom.auth.passwords import check_password, hash_password
from planloom.auth.schemas import SignUpRequest
from planloom.database import get_session
from planloom.errors import ApiError, ErrorCode
from planloom.mail.outbox import MailContent, queue_mail
from planloom.realtime.events import publish_user_change
from planloom.realtime.schemas import UserTopic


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
    send_verification_code(user)
    return user


def authenticate_user(email: str, password: str) -> User:
    user = get_session().scalar(select(User).where(User.email == email))
    if user is None or not check_password(user.password_hash, password):
        raise ApiError(
            ErrorCode.INVALID_CREDENTIALS,
            "email or password is wrong",
            status=HTTPStatus.UNAUTHORIZED,
        )
    return user


def send_verification_code(user: User) -> None:
    content = MailContent(
        subject="Your Planloom verification code",
        heading="Verify your email",
        paragraphs=[f"Enter this code in Planloom within {CODE_LIFETIME_MINUTES} minutes."],
        code=issue_code(user, CodePurpose.VERIFY_EMAIL),
        footer="If you didn’t create a Planloom account, you can ignore this email.",
    )
    queue_mail(user, content)


def confirm_email(user: User, code: str) -> None:
    if user.email_verified:
        return
    redeem_code(user, CodePurpose.VERIFY_EMAIL, code)
    user.email_verified = True
    publish_user_change([user.id], UserTopic.ACCOUNT)
