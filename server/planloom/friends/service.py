"""Friendships. A pair of users has one row, and every change to it can be repeated safely."""

from uuid import UUID

from sqlalchemy import ColumnElement, case, delete, func, or_, select
from sqlalchemy.dialects.postgresql import insert

from planloom.accounts.models import User
from planloom.clock import get_now
from planloom.database import get_session
from planloom.errors import InvalidFieldError, NotFoundError
from planloom.friends.models import PAIR_KEY, Friendship, FriendshipStatus
from planloom.friends.schemas import Contact, FriendList
from planloom.notifications.triggers import notify_friend_request
from planloom.projects.models import Member
from planloom.realtime.events import publish_user_change
from planloom.realtime.schemas import UserTopic


def find_verified_user(email: str) -> User | None:
    return get_session().scalar(select(User).where(User.email == email, User.email_verified))


def load_friend_list(user: User) -> FriendList:
    project_ids = select(Member.project_id).where(Member.user_id == user.id).correlate(None)
    shared_project_count = select(func.count()).where(
        Member.user_id == User.id, Member.project_id.in_(project_ids)
    )
    statement = (
        select(Friendship, User, shared_project_count.scalar_subquery())
        .join(User, User.id == _select_other_id(user.id))
        .where(_involves(user.id), Friendship.status != FriendshipStatus.DECLINED)
        .order_by(User.display_name, User.id)
    )
    friend_list = FriendList(friends=[], incoming=[], outgoing=[])
    for friendship, other, project_count in get_session().execute(statement):
        # A teammate's id is enough to send a request, which must not reveal their address.
        is_outgoing = (
            friendship.status is FriendshipStatus.PENDING and friendship.requester_id == user.id
        )
        contact = Contact(
            id=other.id,
            display_name=other.display_name,
            email=other.email if other.email_verified and not is_outgoing else None,
            shared_project_count=project_count,
            requested_at=friendship.created_at,
        )
        if is_outgoing:
            friend_list.outgoing.append(contact)
        elif friendship.status is FriendshipStatus.PENDING:
            friend_list.incoming.append(contact)
        else:
            friend_list.friends.append(contact)
    return friend_list


def list_contact_ids(user_id: UUID, *statuses: FriendshipStatus) -> set[UUID]:
    """Return the users whose friendship with user_id has one of statuses."""
    statement = select(_select_other_id(user_id)).where(
        _involves(user_id), Friendship.status.in_(statuses)
    )
    return set(get_session().scalars(statement))


def request_friendship(requester: User, addressee_id: UUID) -> None:
    """Send a request. If the addressee's own request is pending, the two become friends."""
    if addressee_id == requester.id:
        raise InvalidFieldError("userId", "expected a user other than the caller")
    # FOR KEY SHARE waits for a deletion of the account, which would fail the insert.
    key_share = {"read": True, "key_share": True}
    if get_session().get(User, addressee_id, with_for_update=key_share) is None:
        raise NotFoundError("User", addressee_id)
    friendship = _lock_or_insert(requester.id, addressee_id)
    if friendship.status is FriendshipStatus.DECLINED:
        friendship.requester_id, friendship.addressee_id = requester.id, addressee_id
        friendship.status = FriendshipStatus.PENDING
        friendship.created_at = get_now()
    elif friendship.addressee_id == requester.id:
        friendship.status = FriendshipStatus.ACCEPTED
    publish_user_change([requester.id, addressee_id], UserTopic.FRIENDS)
    if friendship.status is FriendshipStatus.PENDING:
        notify_friend_request(friendship)


def answer_request(addressee: User, requester_id: UUID, answer: FriendshipStatus) -> None:
    friendship = get_session().scalar(
        select(Friendship)
        .where(Friendship.requester_id == requester_id, Friendship.addressee_id == addressee.id)
        .where(Friendship.status.in_([FriendshipStatus.PENDING, answer]))
        .with_for_update()
    )
    if friendship is None:
        raise NotFoundError("Friend request from user", requester_id)
    friendship.status = answer
    publish_user_change([addressee.id, requester_id], UserTopic.FRIENDS)


def cancel_request(requester: User, addressee_id: UUID) -> None:
    """Withdraw a pending request. One that was accepted in the meantime stays."""
    get_session().execute(
        delete(Friendship)
        .where(Friendship.requester_id == requester.id, Friendship.addressee_id == addressee_id)
        .where(Friendship.status == FriendshipStatus.PENDING)
    )
    publish_user_change([requester.id, addressee_id], UserTopic.FRIENDS)


def create_friendship(requester_id: UUID, addressee_id: UUID) -> None:
    """Make two users friends without a request, whatever their previous status."""
    _lock_or_insert(requester_id, addressee_id).status = FriendshipStatus.ACCEPTED
    publish_user_change([requester_id, addressee_id], UserTopic.FRIENDS)


def end_friendship(user: User, friend_id: UUID) -> None:
    """Delete the friendship. Shared projects keep their members."""
    get_session().execute(
        delete(Friendship)
        .where(_involves(user.id), _select_other_id(user.id) == friend_id)
        .where(Friendship.status == FriendshipStatus.ACCEPTED)
    )
    publish_user_change([user.id, friend_id], UserTopic.FRIENDS)


def _lock_or_insert(requester_id: UUID, addressee_id: UUID) -> Friendship:
    """Return the pair's locked row, which is a pending request if it is new."""
    statement = (
        insert(Friendship)
        .values(
            requester_id=requester_id, addressee_id=addressee_id, status=FriendshipStatus.PENDING
        )
        # Unlike DO NOTHING, an update that changes nothing locks and returns the existing row.
        .on_conflict_do_update(index_elements=PAIR_KEY, set_={"status": Friendship.status})
        .returning(Friendship)
    )
    return get_session().scalars(statement).one()


def _involves(user_id: UUID) -> ColumnElement[bool]:
    return or_(Friendship.requester_id == user_id, Friendship.addressee_id == user_id)


def _select_other_id(user_id: UUID) -> ColumnElement[UUID]:
    return case(
        (Friendship.requester_id == user_id, Friendship.addressee_id), else_=Friendship.requester_id
    )
