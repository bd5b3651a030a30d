"""Stores a user's tokens encrypted, and refreshes them."""

from datetime import timedelta

from cryptography.fernet import InvalidToken

from planloom.clock import get_now
from planloom.database import commit_transaction
from planloom.encryption import decrypt_text, encrypt_text
from planloom.errors import NotFoundError
from planloom.github.errors import DisconnectedError
from planloom.github.models import TokenColumns
from planloom.github.oauth_app import GitHubOAuthApp
from planloom.github.resources import TokenResponse
from planloom.services import get_services

EXPIRY_MARGIN = timedelta(minutes=5)


def get_oauth_app() -> GitHubOAuthApp:
    oauth_app = get_services().github_oauth_app
    if oauth_app is None:
        raise NotFoundError("Integration", "github")
    return oauth_app


def store_tokens(row: TokenColumns, tokens: TokenResponse) -> None:
    row.encrypted_access_token = encrypt_text(tokens.access_token)
    row.encrypted_refresh_token = tokens.refresh_token and encrypt_text(tokens.refresh_token)
    row.access_token_expires_at = (
        get_now() + timedelta(seconds=tokens.expires_in) if tokens.expires_in else None
    )


def get_access_token(row: TokenColumns) -> str:
    """Return the access token, after refreshing it if it is about to expire."""
    if row.access_token_expires_at and row.access_token_expires_at < get_now() + EXPIRY_MARGIN:
        return refresh_access_token(row)
    return _decrypt_token(row.encrypted_access_token)


def refresh_access_token(row: TokenColumns) -> str:
    """Commit the new tokens at once, because GitHub has invalidated the previous ones."""
    if row.encrypted_refresh_token is None:
        raise DisconnectedError("The access token is invalid and there is no refresh token")
    tokens = get_oauth_app().refresh_tokens(_decrypt_token(row.encrypted_refresh_token))
    store_tokens(row, tokens)
    commit_transaction()
    return tokens.access_token


def _decrypt_token(ciphertext: str) -> str:
    try:
        return decrypt_text(ciphertext)
    except InvalidToken:
        raise DisconnectedError("The token was encrypted with another ENCRYPTION_KEY") from None
