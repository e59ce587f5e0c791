import io

from PIL import Image

PHOTO_SIZE = (640, 512)
MASK_BOX = (100, 100, 300, 300)


def encode_image(image, image_format, **options):
    buffer = io.BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def create_jpeg(size=PHOTO_SIZE, **options):
    gradient = Image.linear_gradient("L")
    image = Image.merge("RGB", [gradient, gradient.rotate(90), Image.radial_gradient("L")])
    return encode_image(image.resize(size, Image.Resampling.NEAREST), "JPEG", **options)


def create_mask_png(size=PHOTO_SIZE, box=MASK_BOX):
    mask = Image.new("1", size)
    mask.paste(1, box)
    return encode_image(mask, "PNG")
