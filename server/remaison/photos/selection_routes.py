from uuid import UUID

from fastapi import APIRouter, Response

from remaison.auth.dependencies import CurrentUser
from remaison.dependencies import ServicesDependency
from remaison.errors import NotFoundError, RateLimitedError, UnauthorizedError, describe_errors
from remaison.photos.schemas import SelectionRequest
from remaison.photos.selection import create_selection_png

router = APIRouter(tags=["photos"])


@router.post(
    "/photos/{photo_id}/selection",
    response_class=Response,
    responses={
        200: {"content": {"image/png": {}}},
        **describe_errors(UnauthorizedError, NotFoundError, RateLimitedError),
    },
)
def select_surface(photo_id: UUID, body: SelectionRequest, user: CurrentUser, services: ServicesDependency) -> Response:
    """Returns a 1-bit PNG mask of the surface at a point, given in photo pixels."""
    content = create_selection_png(services, user.user_id, photo_id, body.x, body.y)
    return Response(content, media_type="image/png")
