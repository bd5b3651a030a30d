"""Settings, read from the environment. `.env.example` describes each one."""

from pathlib import Path

from cryptography.fernet import Fernet
from pydantic import HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    redis_url: str
    redis_key_prefix: str = "planloom"
    storage_directory: Path
    public_url: HttpUrl
    proxy_count: int = 0
    encryption_key: SecretStr

    mail_server: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_default_sender: str

    push_gateway_url: HttpUrl | None = None
    push_gateway_token: SecretStr | None = None
    push_ios_bundle_id: str = "app.planloom"

    @field_validator("encryption_key")
    @classmethod
    def check_encryption_key(cls, key: SecretStr) -> SecretStr:
        Fernet(key.get_secret_value())
        return key

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")

    def get_public_url(self, path: str) -> str:
        """Return the address at which a browser reaches path, which starts with a slash."""
        return str(self.public_url).rstrip("/") + path
