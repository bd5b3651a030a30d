from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from planloom.auth.models import UserSession
from planloom.clock import get_now
from planloom.database import get_session
from planloom.push.models import PushDevice
from planloom.push.sender import PushPlatform


def register_device(user_session: UserSession, platform: PushPlatform, token: str) -> None:
    """Make token the session's only one, and take it from any other session."""
    unregister_device(user_session)
    values = {"platform": platform, "session_id": user_session.id}
    get_session().execute(
        insert(PushDevice)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=["token"], set_=values)
    )


def unregister_device(user_session: UserSession) -> None:
    get_session().execute(delete(PushDevice).where(PushDevice.session_id == user_session.id))


def load_devices(user_ids: Collection[UUID]) -> dict[UUID, list[PushDevice]]:
    """Return the devices of the unexpired sessions, by user id."""
    rows = get_session().execute(
        select(UserSession.user_id, PushDevice)
        .join(PushDevice)
        .where(UserSession.user_id.in_(user_ids), UserSession.expires_at > get_now())
    )
    devices: dict[UUID, list[PushDevice]] = {user_id: [] for user_id in user_ids}
    for user_id, device in rows:
        devices[user_id].append(device)
    return devices
