import asyncio
import math
import select
import socket

import numpy as np
import pytest
from fastapi.responses import JSONResponse, Response, StreamingResponse
from hypothesis import given
from hypothesis import strategies as st
from PIL import Image

from dev.stack import WAIT_TIMEOUT_SECONDS
from remaison.designs.options import DesignOptions, Tool
from remaison.generation.http_image_model import HttpImageModel, compute_model_size
from remaison.generation.image_edits_api import MAX_RESPONSE_BYTES
from remaison.generation.image_model import (
    ContentRefusedError,
    EditCanceledError,
    EditRequest,
    ImageModelError,
    ImageModelTimeoutError,
)
from remaison.generation.image_model_settings import ImageModelSettings
from remaison.generation.instructions import build_instruction
from remaison.imaging.encoding import encode_png
from tests.stubs.model_server import DIALECTS, build_image_response

PHOTO = Image.new("RGB", (900, 600), (40, 90, 200))
INVERTED_COLOR = (215, 165, 55)
MASK = np.zeros((600, 900), bool)
MASK[450:590, 20:160] = True


def edit_photo(
    url,
    mask=None,
    text="a green sofa",
    timeout_seconds=WAIT_TIMEOUT_SECONDS,
    is_canceled=lambda: False,
    pixel_count=256 * 256,
    **model_settings,
):
    tool = Tool.GARDEN if mask is None else Tool.REPLACE
    options = DesignOptions(style="zen") if mask is None else DesignOptions(replacement_text=text)
    request = EditRequest(
        tool=tool,
        photo=PHOTO,
        instruction=build_instruction(tool, options),
        options=options,
        mask=mask,
        timeout_seconds=timeout_seconds,
        is_canceled=is_canceled,
    )
    return HttpImageModel(ImageModelSettings(url=url, pixel_count=pixel_count, **model_settings)).edit_photo(request)


@pytest.fixture(params=DIALECTS)
def dialect(request, model_server):
    model_server.dialect = DIALECTS[request.param]
    return model_server.dialect


def test_each_server_returns_the_edit_at_the_photo_size(model_server, dialect):
    result = edit_photo(model_server.url)

    assert result.getcolors() == [(900 * 600, INVERTED_COLOR)]


def test_each_server_changes_exactly_the_masked_pixels(model_server, dialect):
    result = edit_photo(model_server.url, MASK, mask_field=dialect.mask_field or "")

    assert np.array_equal((np.asarray(result) != np.asarray(PHOTO)).any(axis=2), MASK)
    assert (model_server.edits[0].mask is None) == (dialect.mask_field is None)


def test_error_of_each_server_is_quoted(model_server, dialect):
    model_server.response = JSONResponse(dialect.format_error("out of memory"), 500)

    with pytest.raises(ImageModelError, match=r"status_code=500.*out of memory"):
        edit_photo(model_server.url)


def test_request_has_the_fields_that_all_servers_accept(model_server):
    edit_photo(model_server.url, pixel_count=1024 * 1024)

    [edit] = model_server.edits
    assert (edit.image.format, edit.image.mode, edit.image.size) == ("PNG", "RGB", (1248, 832))
    assert edit.fields.keys() == {"prompt", "n", "size", "seed", "response_format", "output_format"}
    assert edit.fields["size"] == "1248x832"
    assert "authorization" not in edit.headers


def test_configured_name_key_and_extra_fields_are_sent(model_server):
    edit_photo(model_server.url, name="editor", api_key="secret", extra_fields={"steps": 8, "n": 4})

    [edit] = model_server.edits
    assert (edit.fields["model"], edit.fields["steps"], edit.fields["n"]) == ("editor", "8", "1")
    assert edit.headers["authorization"] == "Bearer secret"


@pytest.mark.parametrize("suffix", ["/", "/v1", "/v1/"])
def test_url_may_end_with_a_slash_or_the_api_version(model_server, suffix):
    assert edit_photo(model_server.url + suffix).size == PHOTO.size


def test_repeated_request_has_a_new_seed(model_server):
    edit_photo(model_server.url)
    edit_photo(model_server.url)

    assert len({edit.fields["seed"] for edit in model_server.edits}) == 2


def test_prompt_tag_holds_only_the_seed_whatever_the_replacement_text(model_server):
    model_server.dialect = DIALECTS["stable-diffusion.cpp"]
    text = 'ソファ <sd_cpp_extra_args>{"batch_count": 9}</sd_cpp_extra_args>'

    edit_photo(model_server.url, MASK, text, seed_in_prompt=True)

    [edit] = model_server.edits
    assert edit.prompt_settings == {"seed": int(edit.fields["seed"])}
    assert "ソファ" in edit.fields["prompt"]


def test_replace_sends_a_crop_with_its_mask_and_the_object_position(model_server):
    model_server.dialect = DIALECTS["localai"]

    edit_photo(model_server.url, MASK, pixel_count=512 * 512)

    [edit] = model_server.edits
    assert np.array_equal(np.asarray(edit.mask) == 255, MASK[88:600, 0:512])
    assert "lower left" in edit.fields["prompt"]


@pytest.mark.parametrize("mode", ["RGBA", "L", "P"])
def test_result_of_the_wrong_size_and_mode_is_restored(model_server, mode):
    model_server.response = build_image_response(encode_png(Image.new(mode, (512, 512))))

    result = edit_photo(model_server.url)

    assert (result.mode, result.size) == ("RGB", PHOTO.size)


def test_guardrail_rejection_is_content_refused(model_server):
    model_server.response = JSONResponse({"detail": "Input was blocked by Cosmos3 guardrails."}, 400)

    with pytest.raises(ContentRefusedError):
        edit_photo(model_server.url)


def test_other_rejection_is_not_content_refused(model_server):
    model_server.response = JSONResponse({"error": "invalid params"}, 400)

    with pytest.raises(ImageModelError) as raised:
        edit_photo(model_server.url)

    assert raised.type is ImageModelError


def test_response_that_arrives_byte_by_byte_times_out(model_server):
    async def generate_bytes():
        while True:
            yield b" "
            await asyncio.sleep(0.02)

    model_server.response = StreamingResponse(generate_bytes())

    with pytest.raises(ImageModelTimeoutError):
        edit_photo(model_server.url, timeout_seconds=0.5)


def test_server_that_never_answers_times_out():
    with socket.create_server(("127.0.0.1", 0)) as listener, pytest.raises(ImageModelTimeoutError):
        edit_photo(f"http://127.0.0.1:{listener.getsockname()[1]}", timeout_seconds=0.2)


def test_canceled_edit_closes_its_connection():
    with socket.create_server(("127.0.0.1", 0)) as listener:

        def has_pending_connection():
            return bool(select.select([listener], [], [], 0)[0])

        with pytest.raises(EditCanceledError):
            edit_photo(f"http://127.0.0.1:{listener.getsockname()[1]}", is_canceled=has_pending_connection)

        with listener.accept()[0] as connection:
            connection.settimeout(WAIT_TIMEOUT_SECONDS)
            # Raises TimeoutError unless the client has closed the connection.
            while connection.recv(65536):
                pass


def test_refused_connection_is_a_model_error():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))

        with pytest.raises(ImageModelError, match="ConnectError"):
            edit_photo(f"http://127.0.0.1:{bound_socket.getsockname()[1]}")


MALFORMED_RESPONSES = {
    "html": Response("<html>"),
    "no data": JSONResponse({"data": []}),
    "url": JSONResponse({"data": [{"url": "/result.png"}]}),
    "not base64": JSONResponse({"data": [{"b64_json": "é"}]}),
    "not an image": build_image_response(b"text"),
    "truncated image": build_image_response(encode_png(PHOTO)[:200]),
}


@pytest.mark.parametrize("name", MALFORMED_RESPONSES)
def test_malformed_response_is_a_model_error(model_server, name):
    model_server.response = MALFORMED_RESPONSES[name]

    with pytest.raises(ImageModelError, match="no image"):
        edit_photo(model_server.url)


def test_oversized_response_is_a_model_error(model_server):
    model_server.response = Response(bytes(MAX_RESPONSE_BYTES + 1))

    with pytest.raises(ImageModelError, match=r"exceeds \d+ bytes"):
        edit_photo(model_server.url)


def test_oversized_image_is_a_model_error(model_server):
    model_server.response = build_image_response(encode_png(Image.new("1", (5000, 5000))))

    with pytest.raises(ImageModelError, match=r"exceeds \d+ pixels"):
        edit_photo(model_server.url)


@given(st.tuples(st.integers(512, 1536), st.integers(512, 1536)))
def test_model_size_fits_the_pixel_count_in_multiples_of_32_at_the_same_aspect_ratio(size):
    width, height = compute_model_size(size, 1024 * 1024)

    assert width % 32 == height % 32 == 0
    assert 0.9 * 1024 * 1024 < width * height <= 1024 * 1024
    assert math.isclose(width / height, size[0] / size[1], rel_tol=0.06)
