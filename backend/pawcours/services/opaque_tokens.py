import hashlib
import secrets


def generate_token(byte_count: int = 32) -> str:
    # Hexadecimal, because messengers drop a trailing "-" or "_" from a link.
    return secrets.token_hex(byte_count)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
