"""A certificate chain with the shape of Apple's, for signing test transactions."""

import base64
import time
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"


def encode_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )


def create_certificate(name, key, issuer_name, issuer_key, oid=None, valid_day_count=1):
    is_authority = name != "leaf"
    key_usage = x509.KeyUsage(True, False, False, False, False, is_authority, is_authority, False, False)
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime.now(UTC) - timedelta(days=7))
        .not_valid_after(datetime.now(UTC) + timedelta(days=valid_day_count))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()), critical=False)
    )
    if oid is not None:
        builder = builder.add_extension(x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00"), False)
    return builder.sign(issuer_key, hashes.SHA256()).public_bytes(serialization.Encoding.DER)


class CertificateChain:
    def __init__(self, root_key=None, intermediate_oid=INTERMEDIATE_OID, leaf_oid=LEAF_OID, leaf_valid_day_count=1):
        self.root_key = root_key or ec.generate_private_key(ec.SECP256R1())
        self.leaf_key = ec.generate_private_key(ec.SECP256R1())
        intermediate_key = ec.generate_private_key(ec.SECP256R1())
        self.certificates = [
            create_certificate("leaf", self.leaf_key, "intermediate", intermediate_key, leaf_oid, leaf_valid_day_count),
            create_certificate("intermediate", intermediate_key, "root", self.root_key, intermediate_oid),
            create_certificate("root", self.root_key, "root", self.root_key),
        ]

    def sign_payload(self, payload):
        headers = {"x5c": [base64.b64encode(certificate).decode() for certificate in self.certificates]}
        return jwt.encode(
            payload | {"signedDate": int(time.time() * 1000)}, jwt.Key.load(self.leaf_key, "ES256"), "ES256", headers
        )
