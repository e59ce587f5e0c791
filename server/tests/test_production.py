"""The production API and workers as real processes, on a copy of the server that has no dev directory."""

import os
import re
import shutil
import subprocess
import sys
from uuid import uuid4

import numpy as np
import pytest
from PIL import ImageChops

from dev.settings import SERVER_DIRECTORY
from dev.stack import WAIT_TIMEOUT_SECONDS, ServerProcess, wait_until
from tests.support.api_user import ApiUser, read_error, read_json
from tests.support.images import MASK_BOX
from tests.support.production import run_production_api


class EmailUser(ApiUser):
    """A new user who signs in with the code that the SMTP server received."""

    def __init__(self, client, smtp_server):
        self.client = client
        self.email = f"{uuid4().hex}@example.com"
        client.post("/auth/code/request", json={"email": self.email}).raise_for_status()
        code = re.search(r"\d{6}", smtp_server.handler.messages[-1].get_content())[0]
        self.tokens = read_json(client.post("/auth/code/verify", json={"email": self.email, "code": code}))
        self.headers = {"Authorization": f"Bearer {self.tokens['accessToken']}"}

    def subscribe(self, store):
        purchase_token = store.build_token(store.create_purchase(account_id=read_json(self.get("/account"))["id"]))
        read_json(self.post("/subscriptions/sync", json={"store": store.store, "purchaseToken": purchase_token}))
        return purchase_token

    def wait_for_design(self, request):
        design = self.create_design(request)
        wait_until(lambda: self.get_design(design)["finishedAt"])
        return self.get_design(design)


@pytest.fixture(scope="module")
def release_environment(tmp_path_factory, production_environment):
    release_directory = tmp_path_factory.mktemp("release")
    shutil.copytree(SERVER_DIRECTORY / "remaison", release_directory / "remaison")
    # PYTHONSAFEPATH keeps the working directory, which has dev/, off the import path.
    return production_environment | {"PYTHONPATH": str(release_directory), "PYTHONSAFEPATH": "1"}


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "production.log"


@pytest.fixture(scope="module")
def client(release_environment, log_path):
    workers = ServerProcess(["remaison.worker"], release_environment, log_path)
    try:
        with run_production_api(release_environment, log_path) as api, api.create_client() as client:
            yield client
    finally:
        workers.kill()


@pytest.fixture
def user(client, smtp_server, model_server):
    return EmailUser(client, smtp_server)


@pytest.mark.parametrize("store_name", ["app_store", "google_play"])
def test_new_user_goes_from_code_to_purchase_to_a_finished_design(request, user, model_server, store_name):
    design_request = user.build_request("interior")
    assert read_error(user.post("/designs", json=design_request)) == (402, "subscription_required")

    user.subscribe(request.getfixturevalue(store_name))
    design = user.wait_for_design(design_request)

    assert design["status"] == "succeeded"
    assert "Japandi" in model_server.edits[0].fields["prompt"]
    inverted_photo = 255 - np.asarray(user.download_image(design["sourcePhotoKey"]), int)
    assert np.abs(np.asarray(user.download_image(design["resultKey"])) - inverted_photo).mean() < 3
    assert [item["id"] for item in read_json(user.get("/designs"))["items"]] == [design["id"]]


def test_replace_changes_only_the_mask_although_the_model_changes_everything(user, app_store):
    user.subscribe(app_store)

    design = user.wait_for_design(user.build_request("replace"))

    photo, result = (user.download_image(design[key]) for key in ("sourcePhotoKey", "resultKey"))
    assert ImageChops.difference(photo, result).getbbox() == MASK_BOX


def test_refused_replacement_text_never_reaches_the_model(user, app_store, model_server):
    user.subscribe(app_store)

    design = user.wait_for_design(user.build_request("replace", replacementText="a naked woman"))

    assert (design["errorCode"], model_server.edits) == ("content_refused", [])


def test_logs_hold_no_token_or_address(user, google_play, log_path):
    purchase_token = user.subscribe(google_play)
    google_play.is_down = True
    user.post("/subscriptions/sync", json={"store": "google_play", "purchaseToken": purchase_token})

    wait_until(lambda: '"status": 503' in log_path.read_text())
    assert [
        value for value in (purchase_token, user.email, *user.tokens.values()) if value in log_path.read_text()
    ] == []


def test_dev_login_does_not_exist(client):
    assert client.post("/dev/login", json={"email": "pro@example.com"}).status_code == 404


@pytest.mark.parametrize(
    ("entry", "variable"), [("remaison.main", "APP_STORE_PRODUCTION_URL"), ("remaison.worker", "GOOGLE_PLAY_API_URL")]
)
def test_entry_refuses_to_start_without_a_store_address(production_environment, entry, variable):
    environment = {name: value for name, value in (os.environ | production_environment).items() if name != variable}

    process = subprocess.run(
        [sys.executable, "-m", entry],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
        timeout=WAIT_TIMEOUT_SECONDS,
    )

    assert process.returncode == 1
    assert process.stderr == f"{variable}: Field required\n"
