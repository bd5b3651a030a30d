"""Resolves user ids to current names. Stored text holds ids only, so no name outlives its user."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from planloom.accounts.models import User
from planloom.accounts.schemas import UserProfile
from planloom.database import get_session

Profiles = dict[UUID | None, UserProfile]


def load_profiles(user_ids: Iterable[UUID | None]) -> Profiles:
    """Return the profiles by id, in one query. None and a deleted user's id have no entry."""
    statement = select(User.id, User.display_name).where(User.id.in_(set(user_ids) - {None}))
    return {row.id: UserProfile.model_validate(row) for row in get_session().execute(statement)}
