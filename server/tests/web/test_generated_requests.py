"""Sends requests generated from the OpenAPI document, valid and invalid, as a signed-in user who has data."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.stack import WAIT_TIMEOUT_SECONDS
from remaison.export_openapi import build_openapi_document

SCHEMA = schemathesis.openapi.from_dict(build_openapi_document())
OPERATIONS = {result.ok().label: result.ok() for result in SCHEMA.get_all_operations()}


def substitute_real_ids(case, design):
    """Generated ids never exist, so without real ones most requests would end at 404."""
    path_values = {"design_id": design["id"], "photo_id": design["sourcePhotoId"], "key": design["resultKey"]}
    body_values = {"designId": design["id"], "sourcePhotoId": design["sourcePhotoId"], "maskId": design["maskId"]}
    for parameters, values in ((case.path_parameters, path_values), (case.body, body_values)):
        if isinstance(parameters, dict):
            parameters.update({name: value for name, value in values.items() if parameters.get(name)})


@pytest.mark.parametrize("label", OPERATIONS)
def test_generated_requests_cause_no_server_error(client, user, services, label):
    operation = OPERATIONS[label]
    design = user.generate_design(services, user.build_request("replace"))
    cases = st.one_of(operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode)

    @hypothesis_settings(max_examples=25, suppress_health_check=list(HealthCheck), phases=[Phase.generate])
    @given(case=cases, has_real_ids=st.booleans())
    def send_request(case, has_real_ids):
        if has_real_ids:
            substitute_real_ids(case, design)
        response = case.call(app=client.app, headers=user.headers, timeout=WAIT_TIMEOUT_SECONDS)

        assert response.status_code < 500, response.text
        case.validate_response(response, checks=[response_schema_conformance])

    send_request()
