"""Argon2 hashes of passwords and reset codes."""

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# 19 MiB a hash in place of the library's 64 MiB, so that concurrent sign-ins fit in one process.
hasher = PasswordHasher(time_cost=3, memory_cost=19 * 1024, parallelism=1)


def hash_secret(secret: str) -> str:
    return hasher.hash(secret)


def verify_secret(secret: str, secret_hash: str | None) -> bool:
    """Take as long when `secret_hash` is None, so that timing does not reveal an account."""
    if secret_hash is None:
        hasher.hash(secret)
        return False
    try:
        return hasher.verify(secret_hash, secret)
    except VerifyMismatchError:
        return False
