"""Password reset and password change. Both end the user's other sessions."""

from sqlalchemy import delete, select

from planloom.accounts.models import User
from planloom.accounts.quota import lock_user
from planloom.auth.email_ownership import assign_verified_email, lock_email_holder
from planloom.auth.mailed_codes import (
    CODE_INSTRUCTION,
    InvalidCodeError,
    issue_code,
    redeem_code,
)
from planloom.auth.models import CodePurpose, MailedCode, UserSession
from planloom.auth.passwords import check_password, hash_password
from planloom.auth.schemas import PasswordChangeRequest, PasswordResetRequest
from planloom.auth.sessions import end_sessions
from planloom.database import get_session
from planloom.errors import ErrorCode, ForbiddenError
from planloom.github.connections import remove_connection
from planloom.mail.outbox import MailContent, queue_mail

PASSWORD_CHANGED_MAIL = MailContent(
    subject="Your Planloom password was changed",
    heading="Your password was changed",
    paragraphs=["Your other devices were signed out."],
    footer="If this wasn’t you, choose “Forgot password?” in Planloom to take your account back.",
)


def send_reset_code(email: str) -> None:
    """Do nothing if email has no account, so that the caller cannot tell."""
    user = get_session().scalar(select(User).where(User.email == email))
    if user is None:
        return
    content = MailContent(
        subject="Your Planloom password reset code",
        heading="Reset your password",
        paragraphs=[CODE_INSTRUCTION],
        code=issue_code(user, CodePurpose.RESET_PASSWORD, email),
        footer="If you didn’t ask for this, ignore this email. Your password stays the same.",
    )
    queue_mail(user, content)


def reset_password(request: PasswordResetRequest) -> User:
    user = lock_email_holder(request.email)
    if user is None:
        raise InvalidCodeError
    was_verified = user.email_verified
    assign_verified_email(user, redeem_code(user, CodePurpose.RESET_PASSWORD, request.code))
    _replace_password(user, request.password)
    end_sessions(UserSession.user_id == user.id)
    if not was_verified:
        # Someone else may have signed up with this address and connected their own GitHub account.
        remove_connection(user.id)
    return user


def change_password(user_session: UserSession, request: PasswordChangeRequest) -> None:
    user = lock_user(user_session.user_id)
    if not user.password_hash or not check_password(user.password_hash, request.current_password):
        raise ForbiddenError("currentPassword is wrong", ErrorCode.WRONG_PASSWORD)
    _replace_password(user, request.new_password)
    end_sessions(UserSession.user_id == user.id, UserSession.id != user_session.id)


def _replace_password(user: User, password: str) -> None:
    user.password_hash = hash_password(password)
    get_session().execute(
        delete(MailedCode).where(
            MailedCode.user_id == user.id, MailedCode.purpose == CodePurpose.RESET_PASSWORD
        )
    )
    if user.email_verified:
        queue_mail(user, PASSWORD_CHANGED_MAIL)
