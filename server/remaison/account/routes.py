from fastapi import APIRouter

from remaison.account import service
from remaison.account.schemas import AccountResponse
from remaison.auth.dependencies import CurrentUser
from remaison.dependencies import ServicesDependency
from remaison.errors import UnauthorizedError, describe_errors

router = APIRouter(prefix="/account", tags=["account"], responses=describe_errors(UnauthorizedError))


@router.get("")
def get_account(services: ServicesDependency, user: CurrentUser) -> AccountResponse:
    return service.get_account(services, user.user_id)


@router.delete("", status_code=204)
def delete_account(services: ServicesDependency, user: CurrentUser) -> None:
    """Removes every row and file of the user. The store's billing continues."""
    service.delete_account(services, user.user_id)
