"""Send one photo to the model server at IMAGE_MODEL_URL and write the result."""

import argparse
import sys
import time
from pathlib import Path

from remaison.designs.options import DesignOptions, Tool, validate_tool_options
from remaison.generation.http_image_model import HttpImageModel
from remaison.generation.image_model import EditRequest, ImageModelError
from remaison.generation.image_model_settings import ImageModelSettings
from remaison.generation.instructions import build_instruction
from remaison.imaging.errors import ImageInputError
from remaison.imaging.masks import decode_mask, validate_coverage
from remaison.imaging.photos import normalize_photo
from remaison.settings import require_settings

OPTION_FIELDS = ("room_type", "style", "palette", "replacement_text")


def parse_arguments(argv: list[str]) -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m remaison.generation.edit_photo_command", description=__doc__)
    parser.add_argument("photo", type=Path, help="JPEG file")
    parser.add_argument("output", type=Path, help="file to write; its extension selects the format")
    parser.add_argument("--tool", type=Tool, choices=[tool for tool in Tool if tool != Tool.PAINT], required=True)
    for field_name in OPTION_FIELDS:
        parser.add_argument(f"--{field_name.replace('_', '-')}")
    parser.add_argument("--mask", type=Path, help="PNG of the photo's size after downscaling, white where marked")
    parser.add_argument("--timeout-seconds", type=float, default=120)
    arguments = parser.parse_args(argv)
    if (arguments.tool == Tool.REPLACE) != (arguments.mask is not None):
        parser.error("--mask is required for --tool replace and not allowed for other tools")
    return arguments


def build_request(arguments: argparse.Namespace) -> EditRequest:
    options = DesignOptions(**{field_name: getattr(arguments, field_name) for field_name in OPTION_FIELDS})
    validate_tool_options(arguments.tool, options)
    photo = normalize_photo(arguments.photo.read_bytes())
    mask = None
    if arguments.mask is not None:
        mask = decode_mask(arguments.mask.read_bytes(), photo.size)
        validate_coverage(mask)
    return EditRequest(
        tool=arguments.tool,
        photo=photo,
        instruction=build_instruction(arguments.tool, options),
        options=options,
        mask=mask,
        timeout_seconds=arguments.timeout_seconds,
    )


def main(argv: list[str]) -> None:
    arguments = parse_arguments(argv)
    require_settings(ImageModelSettings)
    model = HttpImageModel(ImageModelSettings())
    try:
        request = build_request(arguments)
        print(f"Instruction: {request.instruction}")
        start_time = time.monotonic()
        model.edit_photo(request).save(arguments.output)
    except (ImageInputError, ImageModelError, OSError, ValueError) as error:
        sys.exit(f"{type(error).__name__}: {error}")
    print(f"Wrote {arguments.output} after {time.monotonic() - start_time:.1f} s")


if __name__ == "__main__":
    main(sys.argv[1:])
