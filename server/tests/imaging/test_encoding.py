from PIL import Image

from remaison.imaging.encoding import decode_image, encode_photo_png, encode_thumbnail
from tests.support.images import create_jpeg


def test_thumbnail_keeps_the_aspect_ratio():
    assert decode_image(encode_thumbnail(Image.new("RGB", (1152, 1536)))).size == (480, 640)


def test_thumbnail_leaves_its_input_unchanged():
    image = Image.new("RGB", (1152, 1536))

    encode_thumbnail(image)

    assert image.size == (1152, 1536)


def test_photo_png_restores_every_pixel():
    photo = decode_image(create_jpeg())
    assert decode_image(encode_photo_png(photo)).tobytes() == photo.tobytes()
