"""The dev API: `uvicorn dev.main:app`."""

from dev.app import create_dev_app
from dev.services import create_dev_services_from_environment

app = create_dev_app(create_dev_services_from_environment())
