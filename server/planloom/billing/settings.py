"""The billing settings, which `.env.example` describes, and the store clients that they select."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum, auto
from hashlib import sha256

from pydantic import FilePath, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from planloom.billing.app_store import AppStoreClient, AppStoreCredentials
from planloom.billing.play import PlayClient, ServiceAccount
from planloom.billing.purchases import Store, StoreClient

APPLE_ROOT_CA_G3_SHA256 = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"


class LegalDocument(StrEnum):
    TERMS = auto()
    PRIVACY = auto()


@dataclass(frozen=True)
class Billing:
    store_clients: Mapping[Store, StoreClient]
    legal_urls: Mapping[LegalDocument, str]


class _EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class StoreSelection(_EnvironmentSettings):
    """Setting one of these turns that store on, and makes its other settings required."""

    app_store_bundle_id: str | None = None
    play_package_name: str | None = None


class LegalSettings(_EnvironmentSettings):
    terms_url: HttpUrl | None = None
    privacy_url: HttpUrl | None = None

    def collect_urls(self) -> dict[LegalDocument, str]:
        urls = {LegalDocument.TERMS: self.terms_url, LegalDocument.PRIVACY: self.privacy_url}
        return {document: str(url) for document, url in urls.items() if url}


class PremiumSettings(LegalSettings):
    """A paywall must link to both legal documents."""

    premium_product_ids: str
    terms_url: HttpUrl
    privacy_url: HttpUrl


class AppStoreSettings(_EnvironmentSettings):
    app_store_app_id: int
    app_store_issuer_id: str
    app_store_key_id: str
    app_store_private_key: SecretStr
    app_store_root_certificate_file: FilePath


class PlaySettings(_EnvironmentSettings):
    play_service_account_file: FilePath


def create_billing() -> Billing:
    selection = StoreSelection()
    if not selection.app_store_bundle_id and not selection.play_package_name:
        return Billing(store_clients={}, legal_urls=LegalSettings().collect_urls())
    settings = PremiumSettings()
    product_ids = settings.premium_product_ids.replace(",", " ").split()
    clients: dict[Store, StoreClient] = {}
    if selection.app_store_bundle_id:
        credentials = _load_app_store_credentials(selection.app_store_bundle_id)
        clients[Store.APP_STORE] = AppStoreClient(credentials, product_ids)
    if selection.play_package_name:
        key_file = PlaySettings().play_service_account_file
        account = ServiceAccount.model_validate_json(key_file.read_bytes())
        clients[Store.PLAY] = PlayClient(selection.play_package_name, account, product_ids)
    return Billing(clients, settings.collect_urls())


def _load_app_store_credentials(bundle_id: str) -> AppStoreCredentials:
    settings = AppStoreSettings()
    root_certificate = settings.app_store_root_certificate_file.read_bytes()
    # With this check, no setting can make the server trust a test certificate.
    if sha256(root_certificate).hexdigest() != APPLE_ROOT_CA_G3_SHA256:
        raise ValueError("APP_STORE_ROOT_CERTIFICATE_FILE is not Apple Root CA - G3 in DER format")
    return AppStoreCredentials(
        bundle_id=bundle_id,
        app_id=settings.app_store_app_id,
        issuer_id=settings.app_store_issuer_id,
        key_id=settings.app_store_key_id,
        # An environment file holds the key on one line, with \n between the key's lines.
        private_key=settings.app_store_private_key.get_secret_value().replace("\\n", "\n"),
        root_certificate=root_certificate,
    )
