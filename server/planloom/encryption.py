"""Encrypts secrets that the database must be able to give back, such as provider tokens."""

from cryptography.fernet import Fernet

from planloom.services import get_settings


def encrypt_text(plaintext: str) -> str:
    return _create_cipher().encrypt(plaintext.encode()).decode()


def decrypt_text(ciphertext: str) -> str:
    """Raise cryptography.fernet.InvalidToken if ENCRYPTION_KEY has changed since encryption."""
    return _create_cipher().decrypt(ciphertext).decode()


def _create_cipher() -> Fernet:
    return Fernet(get_settings().encryption_key.get_secret_value())
