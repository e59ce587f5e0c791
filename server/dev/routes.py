from fastapi import APIRouter

from dev.logins import sign_in_test_user
from dev.state import DevState
from dev.tint_image_model import TintBehavior
from remaison.auth.schemas import EmailAddress, TokensResponse
from remaison.dependencies import ServicesDependency
from remaison.errors import NotFoundError
from remaison.schemas import Schema
from remaison.subscriptions.models import SubscriptionStatus

router = APIRouter(prefix="/dev")


class LoginRequest(Schema):
    email: EmailAddress
    subscription_status: SubscriptionStatus | None = None


class CodeResponse(Schema):
    code: str


@router.post("/login")
def log_in(body: LoginRequest, services: ServicesDependency) -> TokensResponse:
    return sign_in_test_user(services, body.email, body.subscription_status)


@router.get("/code")
def get_last_code(email: EmailAddress, services: ServicesDependency) -> CodeResponse:
    code = DevState(services.settings).get_code(email)
    if code is None:
        raise NotFoundError(f"no code was sent to email={email}")
    return CodeResponse(code=code)


@router.get("/model")
def get_model_behavior(services: ServicesDependency) -> TintBehavior:
    return DevState(services.settings).get_tint_behavior()


@router.put("/model")
def set_model_behavior(body: TintBehavior, services: ServicesDependency) -> TintBehavior:
    DevState(services.settings).set_tint_behavior(body)
    return body
