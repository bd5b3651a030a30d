"""Generates the fake stores' keys, and a certificate chain with the shape of Apple's."""

from base64 import b64encode
from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from pydantic import BaseModel

from planloom.clock import get_now

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
CERTIFICATE_LIFETIME = timedelta(days=3650)


class SigningChain(BaseModel):
    leaf_key: str
    # Base64 DER, leaf first, as in an x5c header.
    certificates: list[str]


class Credentials(BaseModel):
    chain: SigningChain
    app_store_api_key: str
    play_api_key: str


def load_credentials(path: Path) -> Credentials:
    """Generate the file on first use. If processes race, the first one's file stays."""
    if not path.exists():
        credentials = Credentials(
            chain=generate_chain(),
            app_store_api_key=_encode_key(ec.generate_private_key(ec.SECP256R1())),
            play_api_key=_encode_key(rsa.generate_private_key(65537, 2048)),
        )
        partial_path = path.with_name(f"{uuid4()}.partial")
        partial_path.write_text(credentials.model_dump_json())
        with suppress(FileExistsError):
            path.hardlink_to(partial_path)
        partial_path.unlink()
    return Credentials.model_validate_json(path.read_text())


def generate_chain(
    leaf_oid: str = LEAF_OID, intermediate_oid: str = INTERMEDIATE_OID
) -> SigningChain:
    root, intermediate, leaf = (ec.generate_private_key(ec.SECP256R1()) for _ in range(3))
    certificates = [
        _create_certificate("leaf", leaf, "intermediate", intermediate, leaf_oid),
        _create_certificate("intermediate", intermediate, "root", root, intermediate_oid),
        _create_certificate("root", root, "root", root, None),
    ]
    return SigningChain(leaf_key=_encode_key(leaf), certificates=certificates)


def derive_public_key(private_key: str, algorithm: str) -> jwt.Key:
    public_key = serialization.load_pem_private_key(private_key.encode(), None).public_key()
    pem = public_key.public_bytes(
        serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo
    )
    return jwt.Key.load(pem, algorithm)


def _create_certificate(
    name: str,
    key: ec.EllipticCurvePrivateKey,
    issuer_name: str,
    issuer_key: ec.EllipticCurvePrivateKey,
    marker_oid: str | None,
) -> str:
    is_authority = name != "leaf"
    key_usage = x509.KeyUsage(
        digital_signature=not is_authority,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )
    issuer_identifier = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key())
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN=Planloom test {name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN=Planloom test {issuer_name}"))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(get_now() - timedelta(days=1))
        .not_valid_after(get_now() + CERTIFICATE_LIFETIME)
        .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(issuer_identifier, critical=False)
    )
    if marker_oid:
        asn1_null = b"\x05\x00"
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), asn1_null)
        builder = builder.add_extension(marker, critical=False)
    certificate = builder.sign(issuer_key, hashes.SHA256())
    return b64encode(certificate.public_bytes(serialization.Encoding.DER)).decode()


def _encode_key(key: ec.EllipticCurvePrivateKey | rsa.RSAPrivateKey) -> str:
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()
