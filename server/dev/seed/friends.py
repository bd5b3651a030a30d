"""The sample team's friendships, with one pending request to Maya and one from her."""

from planloom.accounts.models import User
from planloom.database import get_session
from planloom.friends.models import Friendship, FriendshipStatus

FRIENDSHIPS = [
    ("maya", "daniel", FriendshipStatus.ACCEPTED),
    ("maya", "priya", FriendshipStatus.ACCEPTED),
    ("maya", "tom", FriendshipStatus.ACCEPTED),
    ("maya", "sofia", FriendshipStatus.ACCEPTED),
    ("daniel", "tom", FriendshipStatus.ACCEPTED),
    ("jonas", "maya", FriendshipStatus.ACCEPTED),
    ("amara", "maya", FriendshipStatus.PENDING),
    ("maya", "ken", FriendshipStatus.PENDING),
]


def seed_friends(users: dict[str, User]) -> None:
    get_session().add_all(
        Friendship(
            requester_id=users[requester].id, addressee_id=users[addressee].id, status=status
        )
        for requester, addressee, status in FRIENDSHIPS
    )
