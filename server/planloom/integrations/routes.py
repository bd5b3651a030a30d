from planloom.http.router import Router
from planloom.schema import Schema
from planloom.services import get_services

router = Router()


class Integrations(Schema):
    apple_sign_in: bool


@router.add_route("GET", "/integrations", is_public=True)
def get_integrations() -> Integrations:
    return Integrations(
        apple_sign_in=get_services().apple_client is not None,
    )
