"""The free plan's quotas. The counters only ever rise."""

from uuid import UUID

from planloom.accounts.models import AccountPlan, User
from planloom.database import get_session
from planloom.errors import ErrorCode, ForbiddenError, NotFoundError
from planloom.realtime.events import publish_user_change
from planloom.realtime.schemas import UserTopic

FREE_PROJECT_LIMIT = 5
FREE_SUMMARY_LIMIT = 5


def lock_user(user_id: UUID) -> User:
    """Reload the user under a row lock, which makes a check and its increment atomic.

    A transaction that also locks a project or a document takes this lock first.
    """
    user = get_session().get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise NotFoundError("User", user_id)
    return user


def check_project_quota(user: User) -> None:
    if user.plan is AccountPlan.FREE and user.projects_created >= FREE_PROJECT_LIMIT:
        raise ForbiddenError(
            f"The free plan allows {FREE_PROJECT_LIMIT} projects", ErrorCode.PROJECT_QUOTA_EXCEEDED
        )


def check_summary_quota(user: User) -> None:
    if user.plan is AccountPlan.FREE and user.summaries_used >= FREE_SUMMARY_LIMIT:
        raise ForbiddenError(
            f"The free plan allows {FREE_SUMMARY_LIMIT} summaries", ErrorCode.SUMMARY_QUOTA_EXCEEDED
        )


def consume_project_quota(user_id: UUID) -> None:
    user = lock_user(user_id)
    check_project_quota(user)
    user.projects_created += 1
    publish_user_change([user_id], UserTopic.ACCOUNT)


def consume_summary_quota(user_id: UUID) -> None:
    user = lock_user(user_id)
    check_summary_quota(user)
    user.summaries_used += 1
    publish_user_change([user_id], UserTopic.ACCOUNT)
