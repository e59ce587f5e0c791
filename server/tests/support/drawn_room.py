"""A flat drawing of a room as albedo times light, so that the correct result of any paint is known."""

import cv2
import numpy as np
from skimage.color import deltaE_ciede2000, rgb2lab

from remaison.imaging.light import decode_srgb, encode_light

HEIGHT, WIDTH = 384, 512
WALL = np.s_[60:300, 40:440]
SIDE_WALL = np.s_[60:300, 440:]
PICTURE = np.s_[100:170, 210:280]
SOFA = np.s_[240:330, 170:330]
LEAF = np.s_[120:190, 80:88]
SUN_PATCH = np.s_[100:170, 330:400]
SHADOW = np.s_[220:270, 70:140]
PLAIN_WALL = np.s_[70:95, 110:190]
WALL_POINT = (150, 110)

WHITE, NAVY, SAGE = "#E8E6E1", "#24384F", "#8A9A7B"
NEUTRAL_LIGHT, WARM_LIGHT = (0.55, 0.55, 0.55), (0.62, 0.5, 0.38)


def parse_albedo(color_hex):
    return decode_srgb(np.array(list(bytes.fromhex(color_hex[1:])), np.float32))


def create_box_mask(*boxes):
    mask = np.zeros((HEIGHT, WIDTH), bool)
    for box in boxes:
        mask[box] = True
    return mask


def create_wall_mask():
    return create_box_mask(WALL) & ~create_box_mask(PICTURE, SOFA, LEAF)


def draw_room(wall_hex, light=NEUTRAL_LIGHT, side_wall_hex="#D8D6D0", noise_levels=0.0):
    albedo = np.empty((HEIGHT, WIDTH, 3), np.float32)
    albedo[:] = parse_albedo("#DFDEDA")
    albedo[57:60] = albedo[60:300, 37:40] = parse_albedo("#B8B6B2")
    albedo[312:] = parse_albedo("#9A7048")
    for box, color_hex in ((WALL, wall_hex), (SIDE_WALL, side_wall_hex), (SOFA, "#B5602F"), (LEAF, "#35591F")):
        albedo[box] = parse_albedo(color_hex)
    picture = albedo[PICTURE]
    picture[:], picture[4:-4, 4:-4], picture[24:-24, 24:-24] = map(parse_albedo, ("#4A3524", WHITE, "#B04030"))

    shading = 1 + 1.2 * create_box_mask(SUN_PATCH) - 0.5 * create_box_mask(SHADOW)
    shading = cv2.GaussianBlur(shading, (0, 0), 2.5) * np.linspace(1.1, 0.9, WIDTH)
    shading[SIDE_WALL] *= 0.8
    code_values = encode_light(cv2.GaussianBlur(albedo, (0, 0), 0.5) * shading[..., None] * light)
    noise = np.random.default_rng(0).normal(0, noise_levels, (HEIGHT, WIDTH, 1))
    return np.clip(np.rint(code_values + noise), 0, 255).astype(np.uint8)


def draw_brick_facade():
    """Return the photo and the mask of a brick wall between sky and lawn."""
    rows, columns = np.indices((HEIGHT, WIDTH))
    brick_columns = columns + rows // 9 % 2 * 10
    tones = np.random.default_rng(0).uniform(0.92, 1.08, (HEIGHT, WIDTH))[rows // 9, brick_columns // 20]
    photo = (tones[..., None] * (158, 88, 66)).astype(np.uint8)
    photo[(rows % 9 == 0) | (brick_columns % 20 == 0)] = (176, 140, 120)
    wall = create_box_mask(np.s_[70:300, 60:450])
    photo[~wall], photo[300:] = (170, 200, 235), (70, 110, 50)
    return photo, wall


def compute_delta_e(first_pixels, second_pixels):
    return deltaE_ciede2000(rgb2lab(first_pixels), rgb2lab(second_pixels)).mean()


def compute_iou(first_mask, second_mask):
    return (first_mask & second_mask).sum() / (first_mask | second_mask).sum()
