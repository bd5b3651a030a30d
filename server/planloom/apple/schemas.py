from planloom.auth.schemas import Password
from planloom.oauth.schemas import AuthorizationGrant


class AppleSignInRequest(AuthorizationGrant):
    """After unverified_account_exists, the app repeats its grant with one of these fields."""

    # The unverified account's password, which verifies that account and joins Apple to it.
    password: Password | None = None
    # Creates an account, which takes the address from the unverified one.
    creates_account: bool = False
