from pydantic import Field

from planloom.auth.current_user import get_current_session
from planloom.http.router import Router
from planloom.push.devices import register_device, unregister_device
from planloom.push.sender import PushPlatform
from planloom.schema import InputSchema

router = Router()


class PushToken(InputSchema):
    platform: PushPlatform
    # APNs tokens are hexadecimal. FCM's also hold colons, hyphens and underscores.
    token: str = Field(pattern=r"^[A-Za-z0-9:_-]+$", max_length=1024)


@router.add_route("PUT", "/push-token")
def set_push_token(body: PushToken) -> None:
    register_device(get_current_session(), body.platform, body.token)


@router.add_route("DELETE", "/push-token")
def delete_push_token() -> None:
    unregister_device(get_current_session())
