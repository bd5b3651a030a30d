"""Every change returns the caller's whole list. A request is addressed by the other user's id."""

from uuid import UUID

from planloom.accounts.models import User
from planloom.auth.current_user import get_current_user
from planloom.errors import ErrorCode, ForbiddenError
from planloom.friends import service
from planloom.friends.models import FriendshipStatus
from planloom.friends.schemas import FriendList, FriendRequest, UserSearch, UserSearchResult
from planloom.http.rate_limits import get_account_key, limiter
from planloom.http.router import Router

router = Router()


@router.add_route("GET", "/friends")
def list_friends() -> FriendList:
    return service.load_friend_list(get_current_user())


# POST keeps the address out of the URLs that proxies log.
@router.add_route("POST", "/friends/search")
@limiter.limit("2000 per hour")
@limiter.limit("60 per 10 minutes; 300 per day", key_func=get_account_key)
def search_user(body: UserSearch) -> UserSearchResult:
    _require_verified_email(get_current_user())
    return UserSearchResult.model_validate({"user": service.find_verified_user(body.email)})


@router.add_route("DELETE", "/friends/<uuid:user_id>")
def remove_friend(user_id: UUID) -> FriendList:
    user = get_current_user()
    service.end_friendship(user, user_id)
    return service.load_friend_list(user)


@router.add_route("POST", "/friend-requests")
@limiter.limit("2000 per hour")
@limiter.limit("60 per 10 minutes; 200 per day", key_func=get_account_key)
def send_friend_request(body: FriendRequest) -> FriendList:
    user = get_current_user()
    _require_verified_email(user)
    service.request_friendship(user, body.user_id)
    return service.load_friend_list(user)


@router.add_route("POST", "/friend-requests/<uuid:user_id>/accept")
def accept_friend_request(user_id: UUID) -> FriendList:
    user = get_current_user()
    service.answer_request(user, user_id, FriendshipStatus.ACCEPTED)
    return service.load_friend_list(user)


@router.add_route("POST", "/friend-requests/<uuid:user_id>/decline")
def decline_friend_request(user_id: UUID) -> FriendList:
    user = get_current_user()
    service.answer_request(user, user_id, FriendshipStatus.DECLINED)
    return service.load_friend_list(user)


@router.add_route("DELETE", "/friend-requests/<uuid:user_id>")
def cancel_friend_request(user_id: UUID) -> FriendList:
    user = get_current_user()
    service.cancel_request(user, user_id)
    return service.load_friend_list(user)


def _require_verified_email(user: User) -> None:
    if not user.email_verified:
        message = "The caller's email must be verified first"
        raise ForbiddenError(message, ErrorCode.EMAIL_NOT_VERIFIED)
