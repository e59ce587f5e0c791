from ipaddress import IPv6Address, ip_network
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from remaison.services import Services


# Declared async so that FastAPI does not send them to the thread pool.
async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


async def get_client_address(connection: HTTPConnection) -> str:
    """Return the peer's address, which uvicorn takes from X-Forwarded-For only for trusted proxies."""
    host = connection.client.host if connection.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    # One IPv6 subscriber can use every address of a /64.
    return str(address.ipv4_mapped or ip_network((int(address), 64), strict=False))


ServicesDependency = Annotated[Services, Depends(get_services)]
ClientAddress = Annotated[str, Depends(get_client_address)]
