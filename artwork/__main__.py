"""Render the pictures whose names match the given patterns."""

import argparse
from fnmatch import fnmatch

from artwork.registry import PICTURES
from artwork.rendering.outputs import get_asset_path, get_linear_path, render_asset, render_preview, write_asset


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m artwork", description=__doc__)
    parser.add_argument("patterns", nargs="+", help="picture name or glob, such as examples/paint-1 or 'styles/*'")
    mode = parser.add_mutually_exclusive_group()
    mode.add_argument("--preview", action="store_true", help="render a small draft into artwork/output/previews")
    mode.add_argument("--force", action="store_true", help="render even if the asset exists")
    mode.add_argument("--regrade", action="store_true", help="apply the grade to the last render")
    arguments = parser.parse_args()

    pictures = []
    for pattern in arguments.patterns:
        matches = [picture for picture in PICTURES if fnmatch(picture.name, pattern)]
        if not matches:
            parser.error(f"pattern {pattern!r} matches none of: {', '.join(picture.name for picture in PICTURES)}")
        pictures += matches

    for picture in pictures:
        if arguments.preview:
            print(f"Wrote {render_preview(picture)}")
        elif arguments.regrade and get_linear_path(picture).exists():
            print(f"Wrote {write_asset(picture)}")
        elif arguments.regrade:
            print(f"Skipped {picture.name}: {get_linear_path(picture)} does not exist")
        elif arguments.force or not get_asset_path(picture).exists():
            print(f"Wrote {render_asset(picture)}")
        else:
            print(f"Skipped {picture.name}: the asset exists; pass --force to render it again")


if __name__ == "__main__":
    main()
