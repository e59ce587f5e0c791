"""A stub of `POST /v1/images/edits` with the behavior of each supported model server."""

import base64
import io
import json
import re
from dataclasses import dataclass

from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse
from PIL import Image, ImageOps

from remaison.imaging.encoding import encode_png


@dataclass(frozen=True)
class Dialect:
    mask_field: str | None
    default_response_format: str
    error_template: str
    reads_prompt_tag: bool = False

    def format_error(self, message):
        return json.loads(self.error_template % json.dumps(message))


DIALECTS = {
    "stable-diffusion.cpp": Dialect("mask", "b64_json", '{"error": %s}', reads_prompt_tag=True),
    "vllm-omni": Dialect("mask_image", "b64_json", '{"error": {"message": %s, "code": 400}}'),
    "sglang": Dialect(None, "b64_json", '{"detail": %s}'),
    "localai": Dialect("mask", "url", '{"error": {"message": %s}}'),
}


@dataclass(frozen=True)
class ReceivedEdit:
    fields: dict
    headers: dict
    image: Image.Image
    mask: Image.Image | None
    prompt_settings: dict


def build_image_response(content):
    return JSONResponse({"created": 0, "data": [{"b64_json": base64.b64encode(content).decode()}]})


class ModelServerStub:
    """Inverts the image's colors, only inside the mask where the dialect reads one."""

    def __init__(self):
        self.app = FastAPI()
        self.app.post("/v1/images/edits")(self.edit_image)
        self.reset()

    def reset(self):
        self.dialect = DIALECTS["sglang"]
        self.response = None
        self.edits = []

    async def edit_image(self, request: Request):
        async with request.form() as form:
            fields = {name: value for name, value in form.items() if isinstance(value, str)}
            images = {name: Image.open(io.BytesIO(await form[name].read())) for name in form.keys() - fields.keys()}
        image, mask = images["image"], images.get(self.dialect.mask_field)
        tag = re.search("<sd_cpp_extra_args>(.*?)</sd_cpp_extra_args>", fields["prompt"])
        prompt_settings = json.loads(tag[1]) if tag and self.dialect.reads_prompt_tag else {}
        self.edits.append(ReceivedEdit(fields, dict(request.headers), image, mask, prompt_settings))

        if self.response is not None:
            return self.response
        if not re.fullmatch(r"\d+x\d+", fields.get("size", "")):
            return JSONResponse(self.dialect.format_error("invalid size"), 400)
        if fields.get("response_format", self.dialect.default_response_format) == "url":
            return {"data": [{"url": f"{request.base_url}generated-images/result.png"}]}
        edited = ImageOps.invert(image) if mask is None else Image.composite(ImageOps.invert(image), image, mask)
        return build_image_response(encode_png(edited.resize([int(side) for side in fields["size"].split("x")])))
