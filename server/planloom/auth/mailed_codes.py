"""Six-digit, expiring, single-use codes that prove control of an email address."""

import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from planloom.accounts.models import User
from planloom.auth.models import CodePurpose, MailedCode
from planloom.auth.tokens import hash_token
from planloom.clock import get_now
from planloom.database import commit_transaction, get_session
from planloom.errors import ApiError, ErrorCode

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 30
MAX_FAILED_ATTEMPT_COUNT = 5
CODE_INSTRUCTION = f"Enter this code in Planloom within {CODE_LIFETIME_MINUTES} minutes."


class InvalidCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_CODE, "code is wrong, expired or already used")


def issue_code(user: User, purpose: CodePurpose, email: str) -> str:
    """Return a new code to mail to email, which replaces the user's previous code for purpose."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    values = {
        "email": email,
        "code_hash": hash_token(code),
        "failed_attempt_count": 0,
        "expires_at": get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    get_session().execute(
        insert(MailedCode)
        .values(user_id=user.id, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=["user_id", "purpose"], set_=values)
    )
    return code


def redeem_code(user: User, purpose: CodePurpose, code: str) -> str:
    """Use up the code and return the address that it proves.

    A wrong code commits its failed attempt and raises InvalidCodeError.
    """
    session = get_session()
    mailed_code = session.get(MailedCode, (user.id, purpose), with_for_update=True)
    if (
        mailed_code is not None
        and mailed_code.expires_at > get_now()
        and mailed_code.failed_attempt_count < MAX_FAILED_ATTEMPT_COUNT
    ):
        if secrets.compare_digest(mailed_code.code_hash, hash_token(code)):
            session.delete(mailed_code)
            return mailed_code.email
        mailed_code.failed_attempt_count += 1
        commit_transaction()
    raise InvalidCodeError
