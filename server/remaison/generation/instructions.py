"""The text instruction that tells an image model what to change and what to keep."""

from remaison.designs.options import DesignOptions, Tool
from remaison.generation.replacement_text import sanitize_replacement_text, validate_replacement_text
from remaison.generation.style_descriptions import (
    EXTERIOR_MATERIALS,
    GARDEN_MATERIALS,
    INTERIOR_MATERIALS,
    PALETTE_COLORS,
    ROOM_FURNISHINGS,
    ROOM_NAMES,
)

TEMPLATES = {
    Tool.INTERIOR: (
        "Redesign this {room} in {style} style: {materials}. Use a palette of {colors}. "
        "Include {furnishings}. Keep the walls, windows, doors and ceiling at their exact "
        "position and size, and keep the view outside. Add no windows or doors, and cover none."
    ),
    Tool.EXTERIOR: (
        "Restyle the facade of this house in {style} style: {materials}. Use a palette of "
        "{colors}. Change only cladding, roofing, trim and fixtures. Keep the roofline, walls, "
        "windows and doors at their exact position and size, and keep the surroundings and sky. "
        "Add no windows, doors or floors."
    ),
    Tool.GARDEN: (
        "Redesign this outdoor space as a garden in {style} style: {materials}. Change only "
        "planting, paving and outdoor furniture. Keep the boundaries and ground levels, and keep "
        "every building's walls, windows, doors and roofline at their exact position and size."
    ),
    Tool.FURNISH: (
        "Furnish this empty space as a {room} in {style} style: {materials}. Add {furnishings}, "
        "at realistic scale. Keep the walls, windows, doors, floor and ceiling at their exact "
        "position and size, in their present colors and materials. Block no window or door."
    ),
    Tool.PAINT: (
        "Repaint the marked surface in the color {color_hex} with a {finish} finish. Keep its "
        "texture and shadows, and keep the other walls, windows, doors and objects unchanged."
    ),
    Tool.REPLACE: (
        'Replace the marked object with: "{replacement_text}". '
        "Give it the same position and a similar size, with matching perspective and shadows. "
        "Keep the walls, windows, doors, floor and all other objects unchanged."
    ),
}
COMMON_SUFFIX = (
    "Keep the camera angle, framing and direction of light. "
    "The result is a realistic photograph without added text or people."
)

TOOL_MATERIALS = {
    Tool.INTERIOR: INTERIOR_MATERIALS,
    Tool.EXTERIOR: EXTERIOR_MATERIALS,
    Tool.GARDEN: GARDEN_MATERIALS,
    Tool.FURNISH: INTERIOR_MATERIALS,
}


def build_instruction(tool: Tool, options: DesignOptions) -> str:
    """Build the instruction from validated `options`, or raise ContentRefusedError."""
    fields = {"color_hex": options.color_hex, "finish": options.finish}
    if options.room_type is not None:
        fields["room"] = ROOM_NAMES[options.room_type]
        fields["furnishings"] = ROOM_FURNISHINGS[options.room_type]
    if options.style is not None:
        fields["style"] = options.style.replace("_", " ").title()
        fields["materials"] = TOOL_MATERIALS[tool][options.style]
    if options.palette is not None:
        fields["colors"] = PALETTE_COLORS[options.palette]
    if options.replacement_text is not None:
        validate_replacement_text(options.replacement_text)
        fields["replacement_text"] = sanitize_replacement_text(options.replacement_text)
    return f"{TEMPLATES[tool].format_map(fields)} {COMMON_SUFFIX}"
