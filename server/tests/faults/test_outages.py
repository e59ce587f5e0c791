from pathlib import Path

import pytest
from websockets import ConnectionClosed

from dev.isolation import delete_redis_keys
from dev.stack import WAIT_TIMEOUT_SECONDS, wait_until
from tests.support.api_user import read_error, read_json
from tests.support.cluster import watch_designs
from tests.support.database import load_design

TRY_AGAIN_LATER = 1013


def test_design_of_a_killed_worker_times_out(cluster, user):
    with cluster.pause_model():
        design = cluster.start_model_job(user)
        cluster.model_worker.kill()
    cluster.model_worker.start()
    cluster.reach_deadline(design)

    assert cluster.wait_for_outcome(design) == "timeout"


def test_hung_model_times_out_and_frees_the_worker(cluster, user):
    with cluster.pause_model():
        design = cluster.start_model_job(user)
        cluster.reach_deadline(design)
        assert cluster.wait_for_outcome(design) == "timeout"

        next_design = cluster.start_model_job(user)

    assert cluster.wait_for_outcome(next_design) == "succeeded"


def test_design_created_while_redis_is_down_succeeds_afterwards(cluster, user):
    with cluster.redis_proxy.simulate_outage():
        design = user.create_design()
        assert read_error(user.get("/health")) == (503, "service_unavailable")

    assert cluster.wait_for_outcome(design) == "succeeded"


def test_designs_succeed_after_redis_loses_its_queued_messages(cluster, user):
    with cluster.pause_model():
        running_design = cluster.start_model_job(cluster.sign_in())
        queued_design = user.create_design()
        with cluster.redis_proxy.simulate_outage():
            delete_redis_keys(cluster.services.settings)

    assert [cluster.wait_for_outcome(design) for design in (running_design, queued_design)] == ["succeeded"] * 2


def test_websocket_closes_when_events_may_have_been_lost_and_works_after_reconnecting(cluster, user):
    with watch_designs(cluster.api, user) as receive_design:
        cluster.redis_proxy.drop_connections()
        with pytest.raises(ConnectionClosed) as closure:
            receive_design()
    assert closure.value.rcvd.code == TRY_AGAIN_LATER

    with watch_designs(cluster.api, user) as receive_design:
        design = user.create_design()
        while receive_design()["status"] != "succeeded":
            pass

    assert user.get_design(design)["status"] == "succeeded"


def test_running_design_survives_the_loss_of_all_postgres_connections(cluster, user):
    with cluster.pause_model():
        design = cluster.start_model_job(user)
        cluster.postgres_proxy.drop_connections()

    assert cluster.wait_for_outcome(design) == "succeeded"


def test_api_answers_503_while_postgres_is_down(cluster, user):
    with cluster.postgres_proxy.simulate_outage():
        errors = {read_error(user.get(path)) for path in ("/health", "/designs", f"/designs/{'0' * 32}")}

    assert errors == {(503, "service_unavailable")}


def test_design_that_finishes_while_postgres_is_down_times_out(cluster, user):
    with cluster.pause_model():
        design = cluster.start_model_job(user)
        log_offset = cluster.model_worker.log_path.stat().st_size
        with cluster.postgres_proxy.simulate_outage():
            cluster.model_server.may_respond.set()
            wait_until(lambda: b"raised unexpected" in cluster.model_worker.log_path.read_bytes()[log_offset:])
    cluster.reach_deadline(design)

    assert cluster.wait_for_outcome(design) == "timeout"


def test_design_and_session_survive_an_api_restart(cluster, user):
    with cluster.pause_model():
        design = cluster.start_model_job(user)
        cluster.api.kill()
    cluster.api.start()
    cluster.api.wait_until_healthy()

    assert cluster.wait_for_outcome(design) == user.get_design(design)["status"] == "succeeded"


def test_failed_storage_write_fails_the_design(cluster, user):
    directory = Path(cluster.services.settings.storage_url)
    with cluster.pause_model():
        design = cluster.start_model_job(user)
        # A file in the directory's place fails every write, also for root, whom permissions do not stop.
        moved_directory = directory.rename(directory.with_name("moved"))
        directory.touch()
    try:
        outcome = cluster.wait_for_outcome(design)
        upload_error = read_json(user.post_photo(), 503)
    finally:
        directory.unlink()
        moved_directory.rename(directory)

    assert outcome == upload_error["code"] == "storage_error"


def test_terminated_worker_finishes_its_design_before_exiting(cluster, user):
    with cluster.pause_model():
        design = cluster.start_model_job(user)
        cluster.model_worker.process.terminate()
        wait_until(lambda: "Warm shutdown" in cluster.model_worker.log_path.read_text())
    exit_code = cluster.model_worker.process.wait(WAIT_TIMEOUT_SECONDS)
    status = load_design(cluster.services, design).status
    cluster.model_worker.start()

    assert (exit_code, status) == (0, "succeeded")
