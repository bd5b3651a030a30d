"""Verification of email addresses. An address belongs to the first account that proves it."""

from sqlalchemy import delete, select

from planloom.accounts.models import User
from planloom.accounts.quota import lock_user
from planloom.auth.mailed_codes import CODE_INSTRUCTION, issue_code, redeem_code
from planloom.auth.models import CodePurpose, MailedCode
from planloom.database import get_session
from planloom.errors import ApiError, ErrorCode
from planloom.mail.outbox import MailContent, queue_mail
from planloom.realtime.events import publish_user_change
from planloom.realtime.schemas import UserTopic


class EmailTakenError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.EMAIL_TAKEN, "email already belongs to an account")


def lock_email_holder(email: str) -> User | None:
    """Return the account that has email, verified or not, under a row lock."""
    return get_session().scalar(
        select(User)
        .where(User.email == email)
        .with_for_update()
        .execution_options(populate_existing=True)
    )


def assign_verified_email(user: User, email: str) -> None:
    """Give user an address that they have proved, and release it from an unverified account."""
    session = get_session()
    holder = lock_email_holder(email)
    if holder is not None and holder.id != user.id:
        _refuse_verified_holder(holder)
        holder.email = None
        holder.released_email = email
        session.execute(delete(MailedCode).where(MailedCode.user_id == holder.id))
        session.flush()
        publish_user_change([holder.id], UserTopic.ACCOUNT)
    user.email = email
    user.released_email = None
    user.email_verified = True
    publish_user_change([user.id], UserTopic.ACCOUNT)


def send_verification_code(user: User, email: str) -> None:
    _refuse_verified_holder(get_session().scalar(select(User).where(User.email == email)))
    content = MailContent(
        subject="Your Planloom verification code",
        heading="Verify your email",
        paragraphs=[CODE_INSTRUCTION],
        code=issue_code(user, CodePurpose.VERIFY_EMAIL, email),
        footer="If you didn’t create a Planloom account, you can ignore this email.",
    )
    queue_mail(user, content, recipient=email)


def confirm_email(user: User, code: str) -> None:
    # Like a release, this locks the user before their code.
    if not lock_user(user.id).email_verified:
        assign_verified_email(user, redeem_code(user, CodePurpose.VERIFY_EMAIL, code))


def _refuse_verified_holder(holder: User | None) -> None:
    if holder is not None and holder.email_verified:
        raise EmailTakenError
