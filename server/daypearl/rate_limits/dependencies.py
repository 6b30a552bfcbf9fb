from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

from daypearl.database import SessionDependency
from daypearl.hashing import compute_sha256
from daypearl.rate_limits.service import RateLimiter
from daypearl.settings import SettingsDependency


def normalize_client_address(host: str) -> str:
    """Reduce an IPv6 address to its /64 network, all of which one subscriber controls."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((address, 64), strict=False))


async def get_rate_limiter(
    request: Request, session: SessionDependency, settings: SettingsDependency
) -> RateLimiter:
    address = normalize_client_address(request.client.host if request.client else "")
    return RateLimiter(session, settings, compute_sha256(address))


RateLimiterDependency = Annotated[RateLimiter, Depends(get_rate_limiter)]
