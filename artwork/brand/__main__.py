"""Draw the icons in assets/brand."""

from artwork.brand.icons import save_icons
from artwork.rendering.outputs import ASSET_DIRECTORY

save_icons(ASSET_DIRECTORY / "brand")
