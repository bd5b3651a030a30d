"""The client of Apple's Sign in with Apple REST API."""

from datetime import timedelta
from http import HTTPStatus

import jwt
import requests
from pydantic import BaseModel, ValidationError

from planloom.apple.settings import AppleSettings
from planloom.clock import get_now

ISSUER = "https://appleid.apple.com"
# A sign-in makes up to two requests within the app's 15 s timeout.
REQUEST_TIMEOUT_SECONDS = 6
CLOCK_SKEW = timedelta(seconds=30)
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
KEY_CACHE_SECONDS = 3600


class AppleError(Exception):
    """Apple is unreachable or refused a request, or a token is invalid. It quotes no token."""


class IdentityClaims(BaseModel):
    sub: str
    nonce: str
    email: str | None = None
    # Apple sends a boolean or the string "true" or "false". pydantic parses all of them.
    email_verified: bool = False


class TokenResponse(BaseModel):
    id_token: str
    refresh_token: str


class AppleClient:
    def __init__(self, settings: AppleSettings) -> None:
        self.client_id = settings.client_id
        self.authorization_url = f"{settings.base_url}/auth/authorize"
        self._settings = settings
        # On an unknown kid it refetches the keys, at most every 30 s.
        self._key_client = jwt.PyJWKClient(
            f"{settings.base_url}/auth/keys",
            lifespan=KEY_CACHE_SECONDS,
            timeout=REQUEST_TIMEOUT_SECONDS,
        )
        # An environment file holds the key on one line, with \n between the key's lines.
        private_key = settings.private_key.get_secret_value().replace("\\n", "\n")
        self._private_key = jwt.Key.load(private_key, "ES256")

    def verify_identity_token(self, identity_token: str, nonce: str) -> IdentityClaims:
        try:
            payload = jwt.decode(
                identity_token,
                self._key_client.get_signing_key_from_jwt(identity_token),
                algorithms=["RS256"],
                audience=self.client_id,
                issuer=ISSUER,
                leeway=CLOCK_SKEW,
                options={"require": ["exp"]},
            )
            claims = IdentityClaims.model_validate(payload)
        except (jwt.PyJWTError, ValidationError) as error:
            raise AppleError(f"id_token failed verification: {type(error).__name__}") from error
        if claims.nonce != nonce:
            raise AppleError("id_token has the nonce of another authorization")
        return claims

    def exchange_code(self, code: str, redirect_uri: str, subject: str) -> str:
        """Return the refresh token for code, which must have been issued to subject."""
        form = {"grant_type": "authorization_code", "code": code, "redirect_uri": redirect_uri}
        try:
            tokens = TokenResponse.model_validate_json(self._post_form("/auth/token", form))
            # TLS authenticates this token, which comes straight from Apple.
            jwt.decode(
                tokens.id_token,
                options={"verify_signature": False, "verify_sub": True, "require": ["sub"]},
                subject=subject,
            )
        except (jwt.PyJWTError, ValidationError) as error:
            raise AppleError(f"/auth/token returned bad tokens: {type(error).__name__}") from error
        return tokens.refresh_token

    def revoke_token(self, refresh_token: str) -> None:
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        self._post_form("/auth/revoke", form)

    def _post_form(self, path: str, form: dict[str, str]) -> bytes:
        try:
            response = requests.post(
                self._settings.base_url + path,
                {
                    **form,
                    "client_id": self.client_id,
                    "client_secret": self._create_client_secret(),
                },
                timeout=REQUEST_TIMEOUT_SECONDS,
            )
        except requests.RequestException as error:
            raise AppleError(f"POST {path} failed: {type(error).__name__}") from error
        if response.status_code != HTTPStatus.OK:
            raise AppleError(f"POST {path} returned {response.status_code}: {response.text[:200]}")
        return response.content

    def _create_client_secret(self) -> str:
        now = get_now()
        claims = {
            "iss": self._settings.team_id,
            "sub": self.client_id,
            "aud": ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(claims, self._private_key, "ES256", {"kid": self._settings.key_id})


def create_apple_client(settings: AppleSettings) -> AppleClient | None:
    return AppleClient(settings) if settings.client_id else None
