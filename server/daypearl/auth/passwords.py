"""Argon2id hashing of passwords and reset codes, off the event loop."""

import asyncio
import secrets
from concurrent.futures import ThreadPoolExecutor

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

password_hasher = PasswordHasher()
# Each hash takes 64 MiB, so the thread count bounds the process's memory.
executor = ThreadPoolExecutor(max_workers=4, thread_name_prefix="argon2")
DUMMY_HASH = password_hasher.hash(secrets.token_urlsafe())


async def hash_secret(secret: str) -> str:
    return await asyncio.wrap_future(executor.submit(password_hasher.hash, secret))


async def verify_secret(secret_hash: str | None, secret: str) -> bool:
    """Take the same time when secret_hash is None, so timing does not reveal an unknown email."""
    try:
        return await asyncio.wrap_future(
            executor.submit(password_hasher.verify, secret_hash or DUMMY_HASH, secret)
        )
    except VerifyMismatchError:
        return False
