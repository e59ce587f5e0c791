import os
from datetime import timedelta
from uuid import uuid4

import pytest

from dev.stack import WAIT_TIMEOUT_SECONDS

# The address of an S3-protocol server, with the bucket and keys below. docs/deployment.md shows how to start one.
S3_ENDPOINT = os.environ.get("TEST_S3_URL")
S3_ENVIRONMENT = {
    "AWS_ENDPOINT_URL": S3_ENDPOINT,
    "AWS_ACCESS_KEY_ID": "test",
    "AWS_SECRET_ACCESS_KEY": "test-secret",
}


@pytest.fixture(params=["directory", "s3"] if S3_ENDPOINT else ["directory"])
def settings(request, settings, monkeypatch):
    """Runs every test of this directory on each kind of storage."""
    if request.param == "directory":
        return settings
    for name, value in S3_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)
    monkeypatch.setattr("remaison.files.storage.S3_TIMEOUT", timedelta(seconds=WAIT_TIMEOUT_SECONDS))
    return settings.model_copy(update={"storage_url": f"s3://remaison-test/{uuid4().hex}"})
