"""Random sequences of create, cancel, finish, fail, expire and delete, checked against a plain model."""

from uuid import UUID

from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, precondition, rule, run_state_machine_as_test
from sqlalchemy import select

from remaison.designs import transitions
from remaison.designs.models import Design, DesignErrorCode
from remaison.flags.service import Flag
from remaison.generation.task import run_started_design
from remaison.jobs.periodic import recover_designs
from tests.support.api_user import ApiUser, read_json
from tests.support.database import advance_time, is_storage_consistent

ACTIVE_STATUSES = ("queued", "running")
has_designs = precondition(lambda machine: machine.statuses)
has_started_jobs = precondition(lambda machine: machine.started_jobs)


class DesignMachine(RuleBasedStateMachine):
    def __init__(self, client, services):
        super().__init__()
        self.services = services
        self.user = ApiUser(client)
        self.photo = None
        self.statuses = {}
        self.photo_ids = {}
        # What the workers hold in memory, whatever has happened to the rows since.
        self.started_jobs = []

    def pick_design_id(self, index):
        return list(self.statuses)[-1 - index % len(self.statuses)]

    def apply_transition(self, design_id, from_statuses, to_status):
        if self.statuses.get(design_id) in from_statuses:
            self.statuses[design_id] = to_status

    @rule(reuses_photo=st.booleans(), is_started=st.booleans())
    def create_design(self, reuses_photo, is_started):
        if not reuses_photo or self.photo is None or self.photo["id"] not in self.photo_ids.values():
            self.photo = self.user.upload_photo()
        # A new mask makes each request distinct, so none is a duplicate.
        response = self.user.post("/designs", json=self.user.build_request("replace", self.photo))
        if any(status in ACTIVE_STATUSES for status in self.statuses.values()):
            assert response.status_code == 409
            return
        design_id = read_json(response, 201)["id"]
        self.statuses[design_id] = "queued"
        self.photo_ids[design_id] = self.photo["id"]
        if is_started:
            self.start_design(0)

    @has_designs
    @rule(index=st.integers(0, 2))
    def start_design(self, index):
        design_id = self.pick_design_id(index)
        design = transitions.start_design(self.services, UUID(design_id))
        assert (design is not None) == (self.statuses[design_id] == "queued")
        if design is not None:
            self.statuses[design_id] = "running"
            self.started_jobs.append(design)

    @has_started_jobs
    @rule()
    def finish_design(self):
        design = self.started_jobs.pop()
        run_started_design(self.services, design)
        self.apply_transition(str(design.id), ["running"], "succeeded")

    @has_started_jobs
    @rule()
    def fail_design(self):
        design = self.started_jobs.pop()
        transitions.fail_design(self.services, design.id, DesignErrorCode.MODEL_ERROR)
        self.apply_transition(str(design.id), ["running"], "failed")

    @has_designs
    @rule(index=st.integers(0, 2))
    def cancel_design(self, index):
        design_id = self.pick_design_id(index)
        self.user.cancel_design({"id": design_id})
        self.apply_transition(design_id, ACTIVE_STATUSES, "canceled")

    @has_designs
    @rule()
    def expire_designs(self):
        advance_time(self.services, seconds=120)
        recover_designs(self.services)
        for design_id in self.statuses:
            self.apply_transition(design_id, ACTIVE_STATUSES, "failed")

    @has_designs
    @rule(index=st.integers(0, 2))
    def delete_design(self, index):
        design_id = self.pick_design_id(index)
        self.user.delete_design({"id": design_id})
        photo_id = self.photo_ids.pop(design_id)
        del self.statuses[design_id]
        sibling_ids = [sibling_id for sibling_id in self.statuses if self.photo_ids[sibling_id] == photo_id]
        if all(self.statuses[sibling_id] in ("failed", "canceled") for sibling_id in sibling_ids):
            for sibling_id in sibling_ids:
                del self.statuses[sibling_id], self.photo_ids[sibling_id]

    @invariant()
    def check_statuses(self):
        with self.services.database() as session:
            assert {str(design.id): design.status for design in session.scalars(select(Design))} == self.statuses

    @invariant()
    def check_storage(self):
        assert is_storage_consistent(self.services)

    def teardown(self):
        self.user.delete("/account")


def test_designs_follow_the_state_machine(client, services):
    services.flags.set_value(Flag.DESIGN_LIMIT, 1000)

    run_state_machine_as_test(
        lambda: DesignMachine(client, services), settings=hypothesis_settings(max_examples=20, stateful_step_count=15)
    )
