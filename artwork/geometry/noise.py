"""Noise functions that displace cloth and cushions."""

from mathutils import noise


def sample_noise(x: float, y: float, z: float) -> float:
    return float(noise.noise((x, y, z)))


def sample_creases(x: float, y: float, z: float) -> float:
    """Return warped ridge noise in about [0, 1], which resembles wrinkled cloth."""
    warp = 0.7 * sample_noise(x * 0.6, y * 0.6, z + 5)
    return (1 - abs(sample_noise(x + warp, y - warp, z))) ** 3
