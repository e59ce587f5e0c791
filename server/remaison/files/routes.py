from typing import Annotated

from fastapi import APIRouter, Path, Response

from remaison.auth.dependencies import CurrentUser
from remaison.dependencies import ServicesDependency
from remaison.errors import NotFoundError, ServiceUnavailableError, StorageError, UnauthorizedError, describe_errors
from remaison.files.service import read_user_file

router = APIRouter(tags=["files"])


@router.get(
    "/files/{key}",
    response_class=Response,
    responses={
        200: {"content": {"image/jpeg": {}, "image/png": {}}},
        **describe_errors(UnauthorizedError, NotFoundError, StorageError, ServiceUnavailableError),
    },
)
def get_file(
    key: Annotated[str, Path(pattern=r"^[^\x00]+$")], services: ServicesDependency, user: CurrentUser
) -> Response:
    """Returns a file of the user, or an example. The content of a key never changes."""
    content = read_user_file(services, user.user_id, key)
    return Response(content, media_type="image/png" if key.endswith(".png") else "image/jpeg")
