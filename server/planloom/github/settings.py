"""The GITHUB_ settings. `.env.example` describes each one."""

from typing import Self

from pydantic import SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class GitHubSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="GITHUB_", env_ignore_empty=True, hide_input_in_errors=True
    )

    client_id: str = ""
    client_secret: SecretStr = SecretStr("")
    web_url: str = "https://github.com"
    api_url: str = "https://api.github.com"

    @model_validator(mode="after")
    def check_completeness(self) -> Self:
        if bool(self.client_id) != bool(self.client_secret.get_secret_value()):
            raise ValueError("set both or neither of GITHUB_CLIENT_ID and GITHUB_CLIENT_SECRET")
        return self
