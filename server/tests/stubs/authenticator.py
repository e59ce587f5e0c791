"""A software WebAuthn authenticator with one P-256 credential."""

import hashlib
import json
import secrets

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT, USER_VERIFIED, HAS_CREDENTIAL_DATA = 0x01, 0x04, 0x40


class SoftwareAuthenticator:
    def __init__(self, origin):
        self.origin = origin
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.credential_id = secrets.token_bytes(20)
        self.flags = USER_PRESENT | USER_VERIFIED
        # Synced passkeys always report 0.
        self.sign_count = 0
        self.user_handle = None

    def create_credential(self, options):
        self.user_handle = options["user"]["id"]
        point = self.key.public_key().public_numbers()
        public_key = encode_cbor({1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)})
        credential_data = bytes(16) + len(self.credential_id).to_bytes(2) + self.credential_id + public_key
        data = self.build_authenticator_data(options["rp"]["id"], self.flags | HAS_CREDENTIAL_DATA) + credential_data
        return self.build_credential(
            clientDataJSON=bytes_to_base64url(self.build_client_data("webauthn.create", options)),
            attestationObject=bytes_to_base64url(encode_cbor({"fmt": "none", "attStmt": {}, "authData": data})),
        )

    def create_assertion(self, options):
        client_data = self.build_client_data("webauthn.get", options)
        data = self.build_authenticator_data(options["rpId"], self.flags)
        signature = self.key.sign(data + hashlib.sha256(client_data).digest(), ec.ECDSA(hashes.SHA256()))
        return self.build_credential(
            clientDataJSON=bytes_to_base64url(client_data),
            authenticatorData=bytes_to_base64url(data),
            signature=bytes_to_base64url(signature),
            userHandle=self.user_handle,
        )

    def build_client_data(self, ceremony_type, options):
        return json.dumps({"type": ceremony_type, "challenge": options["challenge"], "origin": self.origin}).encode()

    def build_authenticator_data(self, rp_id, flags):
        return hashlib.sha256(rp_id.encode()).digest() + bytes([flags]) + self.sign_count.to_bytes(4)

    def build_credential(self, **response):
        encoded_id = bytes_to_base64url(self.credential_id)
        return {"id": encoded_id, "rawId": encoded_id, "type": "public-key", "response": response}
