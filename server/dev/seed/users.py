"""The test logins: <first name>@example.com, with PASSWORD."""

from planloom.accounts.models import User
from planloom.auth.passwords import hash_password
from planloom.database import get_session

PASSWORD = "planloom-dev"
DISPLAY_NAMES = {
    "maya": "Maya Okafor",
    "daniel": "Daniel Reyes",
    "priya": "Priya Nair",
    "tom": "Tom Lindqvist",
    "sofia": "Sofia Marchetti",
    "jonas": "Jonas Weber",
    "amara": "Amara Diallo",
    "ken": "Ken Ito",
}


def seed_users() -> dict[str, User]:
    """Return the users by the local part of their email address."""
    password_hash = hash_password(PASSWORD)
    users = {
        login: User(
            email=f"{login}@example.com",
            email_verified=True,
            password_hash=password_hash,
            display_name=display_name,
        )
        for login, display_name in DISPLAY_NAMES.items()
    }
    get_session().add_all(users.values())
    get_session().flush()
    return users
