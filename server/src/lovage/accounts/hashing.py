"""Argon2 hashes of passwords and reset codes."""

from unicodedata import normalize

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# 19 MiB a hash in place of the library's 64 MiB, so that concurrent sign-ins fit in one process.
hasher = PasswordHasher(time_cost=3, memory_cost=19 * 1024, parallelism=1)


def normalize_secret(secret: str) -> str:
    """Make `secret` independent of how a keyboard composes accented letters."""
    return normalize("NFKC", secret)


def hash_secret(secret: str) -> str:
    return hasher.hash(normalize_secret(secret))


def verify_secret(secret: str, secret_hash: str | None) -> bool:
    """Take as long when `secret_hash` is None, so that timing does not reveal an account."""
    if secret_hash is None:
        hash_secret(secret)
        return False
    try:
        return hasher.verify(secret_hash, normalize_secret(secret))
    except VerifyMismatchError:
        return False
