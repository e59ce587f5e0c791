"""Draw the icons in assets/brand."""

from artwork.brand.icons import save_icons
from artwork.paths import ASSET_DIRECTORY

if __name__ == "__main__":
    save_icons(ASSET_DIRECTORY / "brand")
