from planloom.accounts.deletion import remove_account
from planloom.accounts.quota import lock_user
from planloom.accounts.schemas import Account, AccountUpdate
from planloom.auth.current_user import get_current_user
from planloom.http.router import Router
from planloom.members.profiles import publish_name_change
from planloom.realtime.events import publish_user_change
from planloom.realtime.schemas import UserTopic

router = Router()


@router.add_route("GET", "/account")
def get_account() -> Account:
    return Account.model_validate(get_current_user())


@router.add_route("PATCH", "/account")
def update_account(body: AccountUpdate) -> Account:
    user = lock_user(get_current_user().id)
    if body.display_name and body.display_name != user.display_name:
        user.display_name = body.display_name
        publish_name_change(user)
    user.time_zone = body.time_zone or user.time_zone
    publish_user_change([user.id], UserTopic.ACCOUNT)
    return Account.model_validate(user)


@router.add_route("DELETE", "/account")
def delete_account() -> None:
    """Also deletes the projects that the user owns. Transfer those that should remain first."""
    remove_account(get_current_user())
