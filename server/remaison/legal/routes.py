from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from remaison.dependencies import ServicesDependency
from remaison.errors import NotFoundError

PAGES = ("terms", "privacy", "account-deletion")

router = APIRouter(prefix="/legal", include_in_schema=False)
templates = Environment(loader=PackageLoader("remaison.legal"), autoescape=True, undefined=StrictUndefined)


@router.get("/{page}")
def get_legal_page(page: str, services: ServicesDependency) -> HTMLResponse:
    if page not in PAGES:
        raise NotFoundError(f"page is not one of {', '.join(PAGES)}")
    return HTMLResponse(templates.get_template(f"{page}.html").render(page=page, operator=services.operator))
