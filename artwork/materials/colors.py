"""Colors are written as sRGB hex strings and handed to Cycles as linear RGBA."""

LinearColor = tuple[float, float, float, float]


def parse_color(color: str, gain: float = 1) -> LinearColor:
    channels = [byte / 255 for byte in bytes.fromhex(color.removeprefix("#"))]
    red, green, blue = (value / 12.92 if value <= 0.04045 else ((value + 0.055) / 1.055) ** 2.4 for value in channels)
    return red * gain, green * gain, blue * gain, 1
