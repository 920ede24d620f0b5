"""Generates a certificate chain with the structure that Apple's library requires."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

APPLE_INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
APPLE_LEAF_OID = "1.2.840.113635.100.6.11.1"


@dataclass
class CertifiedKey:
    private_key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


def generate_p256_key():
    return ec.generate_private_key(ec.SECP256R1())


def encode_private_key(private_key):
    return private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def create_key_usage(is_authority):
    return x509.KeyUsage(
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


def issue_certificate(common_name, *, is_authority, issuer=None, marker_oid=None):
    private_key = generate_p256_key()
    issuer_key = issuer.private_key if issuer else private_key
    subject = x509.Name.from_rfc4514_string(f"CN={common_name}")
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(private_key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2040, 1, 1, tzinfo=UTC))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(create_key_usage(is_authority), critical=True)
    )
    extensions = [
        x509.SubjectKeyIdentifier.from_public_key(private_key.public_key()),
        x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()),
    ]
    if marker_oid:
        extensions.append(x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b""))
    for extension in extensions:
        builder = builder.add_extension(extension, critical=False)
    return CertifiedKey(private_key, builder.sign(issuer_key, SHA256()))


class SigningChain:
    def __init__(self):
        root = issue_certificate("Root", is_authority=True)
        intermediate = issue_certificate(
            "Intermediate", is_authority=True, issuer=root, marker_oid=APPLE_INTERMEDIATE_OID
        )
        leaf = issue_certificate(
            "Leaf", is_authority=False, issuer=intermediate, marker_oid=APPLE_LEAF_OID
        )
        chain = [item.certificate.public_bytes(Encoding.DER) for item in (leaf, intermediate, root)]
        self.root_certificate = chain[-1]
        self.headers = {"x5c": [b64encode(certificate).decode() for certificate in chain]}
        self.private_key = leaf.private_key

    def sign_payload(self, payload):
        return jwt.encode(payload, jwt.Key.load(self.private_key, "ES256"), headers=self.headers)
