"""Password hashing. It runs in a thread because one hash takes about 250 ms of CPU."""

import asyncio
import unicodedata

from passlib.context import CryptContext


def normalize_password(password: str) -> str:
    """Keyboards differ in whether "å" is one code point or two."""
    return unicodedata.normalize("NFC", password)


class PasswordHasher:
    def __init__(self, rounds: int) -> None:
        # Plain bcrypt ignores everything after byte 72; bcrypt_sha256 does not.
        self._context = CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)

    async def hash_password(self, password: str) -> str:
        return await asyncio.to_thread(self._context.hash, normalize_password(password))

    async def verify_password(self, password: str, password_hash: str | None) -> bool:
        """With password_hash None, return False after as much time as a real check takes."""
        return await asyncio.to_thread(
            self._context.verify, normalize_password(password), password_hash
        )
