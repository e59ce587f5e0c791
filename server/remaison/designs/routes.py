from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query, Response
from fastapi.concurrency import run_in_threadpool

from remaison import errors
from remaison.auth.dependencies import CurrentUser, TokenClaims
from remaison.dependencies import ServicesDependency
from remaison.designs import creation, deletion, polling, queries, reports, transitions
from remaison.designs.schemas import (
    ActiveDesignResponse,
    DesignPageResponse,
    DesignRequest,
    DesignResponse,
    IdempotentRequest,
    ReportRequest,
)
from remaison.errors import describe_errors

NOT_FOUND_RESPONSE = describe_errors(errors.NotFoundError)
CREATION_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"model": DesignResponse, "description": "The existing design, for a duplicate request"},
    **describe_errors(
        errors.SubscriptionRequiredError,
        errors.NotFoundError,
        errors.BusyError,
        errors.InvalidRequestError,
        errors.UnusableMaskError,
        errors.RateLimitedError,
    ),
}

router = APIRouter(prefix="/designs", tags=["designs"], responses=describe_errors(errors.UnauthorizedError))


@router.get("/active")
def get_active_design(services: ServicesDependency, user: CurrentUser) -> ActiveDesignResponse:
    """Returns the user's queued or running design, if there is one."""
    return ActiveDesignResponse.model_validate({"design": queries.find_active_design(services, user.user_id)})


@router.get("/{design_id}", responses=NOT_FOUND_RESPONSE)
async def get_design(design_id: UUID, services: ServicesDependency, claims: TokenClaims) -> DesignResponse:
    # A sync route would enter the thread pool a second time to serialize the response.
    return await run_in_threadpool(polling.poll_design, services, claims, design_id)


@router.get("")
def list_designs(
    services: ServicesDependency,
    user: CurrentUser,
    cursor: Annotated[str | None, Query(pattern=queries.CURSOR_PATTERN)] = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 30,
    source_photo_id: Annotated[UUID | None, Query(alias="sourcePhotoId")] = None,
) -> DesignPageResponse:
    """Lists succeeded designs, newest first."""
    designs, next_cursor = queries.list_succeeded_designs(
        services, user.user_id, cursor=cursor, limit=limit, source_photo_id=source_photo_id
    )
    return DesignPageResponse.model_validate({"items": designs, "next_cursor": next_cursor})


@router.post("", status_code=201, responses=CREATION_RESPONSES)
def create_design(
    body: DesignRequest, response: Response, services: ServicesDependency, user: CurrentUser
) -> DesignResponse:
    design, is_new = creation.create_design(services, user.user_id, body)
    response.status_code = 201 if is_new else 200
    return DesignResponse.model_validate(design)


@router.post("/{design_id}/regenerate", status_code=201, responses=CREATION_RESPONSES)
def regenerate_design(
    design_id: UUID,
    response: Response,
    services: ServicesDependency,
    user: CurrentUser,
    body: IdempotentRequest | None = None,
) -> DesignResponse:
    """Creates a design with the same inputs. Only designs newer than this one count as duplicates."""
    idempotency_key = body.idempotency_key if body else None
    design, is_new = creation.regenerate_design(services, user.user_id, design_id, idempotency_key)
    response.status_code = 201 if is_new else 200
    return DesignResponse.model_validate(design)


@router.post("/{design_id}/cancel", responses=NOT_FOUND_RESPONSE)
def cancel_design(design_id: UUID, services: ServicesDependency, user: CurrentUser) -> DesignResponse:
    """Returns the design, which keeps its status if it had already finished."""
    transitions.cancel_design(services, user.user_id, design_id)
    return DesignResponse.model_validate(queries.read_design(services, user.user_id, design_id))


@router.post("/{design_id}/report", status_code=204, responses=NOT_FOUND_RESPONSE)
def report_design(design_id: UUID, body: ReportRequest, services: ServicesDependency, user: CurrentUser) -> None:
    reports.save_report(services, user.user_id, design_id, body)


@router.delete("/{design_id}", status_code=204, responses=NOT_FOUND_RESPONSE)
def delete_design(design_id: UUID, services: ServicesDependency, user: CurrentUser) -> None:
    """Also deletes the design's photo, its mask and the copy of its result, unless another design retains them."""
    deletion.delete_design(services, user.user_id, design_id)


@router.delete("", status_code=204)
def delete_all_designs(services: ServicesDependency, user: CurrentUser) -> None:
    """Deletes the user's designs of every status, with all photos and masks."""
    deletion.delete_all_designs(services, user.user_id)
