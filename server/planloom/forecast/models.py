from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from planloom.database import Base


class StoredForecast(Base):
    """The forecast of one revision of a project, as of one day in the viewers' time zone."""

    __tablename__ = "forecasts"

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    time_zone: Mapped[str] = mapped_column(primary_key=True)
    revision: Mapped[int]
    computed_date: Mapped[date]
    finish_date: Mapped[date | None]
    days_to_spare: Mapped[int | None]
    delaying_task_id: Mapped[str | None]
    is_planned_late: Mapped[bool]
    # A JSON array of up to 10,000 ids, which is sent unparsed. The project list does not read it.
    critical_task_ids_json: Mapped[str] = mapped_column(deferred=True)
