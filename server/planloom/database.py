"""The SQLAlchemy base class, the session, and work that waits for the commit."""

import logging
from collections.abc import Callable
from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column

from planloom.clock import get_now

logger = logging.getLogger(__name__)

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, insert_default=uuid4)]
CreatedAt = Annotated[datetime, mapped_column(insert_default=get_now)]
UpdatedAt = Annotated[datetime, mapped_column(insert_default=get_now, onupdate=get_now)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {
        str: Text(),
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def get_session() -> Session:
    return db.session()


def run_after_commit(callback: Callable[[], object]) -> None:
    """Defer a side effect until commit_transaction. It never runs if the transaction fails."""
    get_session().info.setdefault("after_commit", []).append(callback)


def commit_transaction() -> None:
    """Commit, then run the deferred side effects. Their failure does not fail the change."""
    session = get_session()
    callbacks = session.info.pop("after_commit", [])
    session.commit()
    for callback in callbacks:
        try:
            callback()
        except Exception:
            logger.exception("An after-commit callback failed")


def roll_back_transaction() -> None:
    """Roll back and discard the deferred side effects."""
    session = get_session()
    session.info.pop("after_commit", None)
    session.rollback()
