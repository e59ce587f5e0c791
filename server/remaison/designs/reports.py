from uuid import UUID

from remaison.auth.users import lock_user
from remaison.clock import get_current_time
from remaison.designs.models import Report
from remaison.designs.queries import get_user_design
from remaison.designs.schemas import ReportRequest
from remaison.services import Services


def save_report(services: Services, user_id: UUID, design_id: UUID, request: ReportRequest) -> None:
    """Store the report, in place of an earlier one of the same design."""
    with services.database.begin() as session:
        lock_user(session, user_id)
        design = get_user_design(session, user_id, design_id)
        session.merge(
            Report(
                design_id=design.id,
                user_id=user_id,
                reason=request.reason,
                comment=request.comment or None,
                tool=design.tool,
                options=design.options,
                created_at=get_current_time(),
            )
        )
