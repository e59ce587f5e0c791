"""Render the Paint benchmark's scenes that do not exist yet."""

from artwork.accuracy.outputs import write_scene
from artwork.accuracy.rooms import ROOMS_BY_SPLIT
from artwork.paths import PAINT_SCENE_DIRECTORY


def main() -> None:
    for split, rooms in ROOMS_BY_SPLIT.items():
        for room in rooms:
            output_directory = PAINT_SCENE_DIRECTORY / split / room.name
            if not output_directory.exists():
                write_scene(room, output_directory)
                print(f"Wrote {output_directory}", flush=True)


if __name__ == "__main__":
    main()
