"""The APPLE_ settings. `.env.example` describes each one."""

from typing import Self

from pydantic import SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class AppleSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="APPLE_", env_ignore_empty=True, hide_input_in_errors=True
    )

    client_id: str = ""
    team_id: str = ""
    key_id: str = ""
    private_key: SecretStr = SecretStr("")
    base_url: str = "https://appleid.apple.com"

    @model_validator(mode="after")
    def check_completeness(self) -> Self:
        values = [self.client_id, self.team_id, self.key_id, self.private_key.get_secret_value()]
        if any(values) and not all(values):
            raise ValueError(
                "set all or none of APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY"
            )
        return self
