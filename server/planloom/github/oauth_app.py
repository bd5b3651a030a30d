"""The requests that authenticate as the OAuth app and not as a user."""

from http import HTTPStatus
from typing import Literal

from planloom.errors import ApiError, ErrorCode
from planloom.github.errors import DisconnectedError, UnavailableError
from planloom.github.resources import TokenResponse
from planloom.github.settings import GitHubSettings
from planloom.github.transport import parse_response, require_success, send_request

REQUIRED_SCOPE = "repo"


class GitHubOAuthApp:
    def __init__(self, settings: GitHubSettings) -> None:
        self.client_id = settings.client_id
        self.api_url = settings.api_url.rstrip("/")
        self.authorization_url = f"{settings.web_url.rstrip('/')}/login/oauth/authorize"
        self._token_url = f"{settings.web_url.rstrip('/')}/login/oauth/access_token"
        self._client_secret = settings.client_secret.get_secret_value()

    def exchange_code(self, code: str, code_verifier: str, redirect_uri: str) -> TokenResponse:
        tokens = self._request_tokens(
            code=code, code_verifier=code_verifier, redirect_uri=redirect_uri
        )
        if tokens.error == "unverified_user_email":
            raise ApiError(
                ErrorCode.GITHUB_EMAIL_UNVERIFIED, "GitHub's primary email is unverified"
            )
        if not tokens.access_token:
            raise ApiError(ErrorCode.AUTHORIZATION_FAILED, f"GitHub returned {tokens.error}")
        if REQUIRED_SCOPE not in tokens.scope.split(","):
            message = f"expected scope {REQUIRED_SCOPE}, got {tokens.scope!r}"
            raise ApiError(ErrorCode.GITHUB_SCOPE_MISSING, message)
        return tokens

    def refresh_tokens(self, refresh_token: str) -> TokenResponse:
        """Return a new pair of tokens, which invalidates the previous pair."""
        tokens = self._request_tokens(grant_type="refresh_token", refresh_token=refresh_token)
        if tokens.error == "bad_refresh_token":
            raise DisconnectedError("GitHub rejected the refresh token")
        if not tokens.access_token:
            raise UnavailableError(f"The token refresh returned {tokens.error}")
        return tokens

    def revoke_access(self, target: Literal["grant", "token"], access_token: str) -> None:
        """Revoke all of the user's tokens, or this one. An invalid token needs no revocation."""
        response = send_request(
            "DELETE",
            f"{self.api_url}/applications/{self.client_id}/{target}",
            {},
            auth=(self.client_id, self._client_secret),
            json={"access_token": access_token},
        )
        if response.status_code != HTTPStatus.NOT_FOUND:
            require_success(response, {})

    def _request_tokens(self, **fields: str) -> TokenResponse:
        form = {"client_id": self.client_id, "client_secret": self._client_secret, **fields}
        response = send_request("POST", self._token_url, {"Accept": "application/json"}, data=form)
        return parse_response(response, TokenResponse)


def create_github_oauth_app(settings: GitHubSettings) -> GitHubOAuthApp | None:
    return GitHubOAuthApp(settings) if settings.client_id else None
