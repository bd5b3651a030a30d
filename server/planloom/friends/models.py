from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, column, func
from sqlalchemy.orm import Mapped, mapped_column

from planloom.database import Base, CreatedAt, PrimaryKey

# Equal for both directions of a request.
PAIR_KEY = (
    func.least(column("requester_id"), column("addressee_id")),
    func.greatest(column("requester_id"), column("addressee_id")),
)


class FriendshipStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()


class Friendship(Base):
    __tablename__ = "friendships"
    __table_args__ = (
        Index("uq_friendships_pair", *PAIR_KEY, unique=True),
        CheckConstraint("requester_id <> addressee_id", name="is_not_self"),
    )

    id: Mapped[PrimaryKey]
    requester_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    addressee_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    status: Mapped[FriendshipStatus]
    created_at: Mapped[CreatedAt]
