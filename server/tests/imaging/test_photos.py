import io
import struct

import numpy as np
import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps

from remaison.imaging.encoding import MAX_UPLOAD_BYTES, encode_jpeg
from remaison.imaging.errors import ImageTooLargeError, PhotoTooSmallError, UnsupportedImageError
from remaison.imaging.photos import normalize_photo
from tests.support.images import encode_image

RED = (200, 30, 30)
SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()


def create_jpeg(size=(800, 600), image_format="JPEG", **parameters):
    return encode_image(Image.new("RGB", size, RED), image_format, **parameters)


def create_cmyk_profile():
    """Build an ICC v2 printer profile whose lookup table prints pure cyan as mid-gray."""
    ramp = bytes(range(256))
    lightness_by_inks = {0b0000: 255, 0b1000: 128}
    grid = b"".join(bytes([lightness_by_inks.get(inks, 0), 128, 128]) for inks in range(2**4))
    identity_matrix = struct.pack(">9i", *(np.eye(3, dtype=int) * 2**16).flat)
    table = b"mft1" + bytes([0, 0, 0, 0, 4, 3, 2, 0]) + identity_matrix + ramp * 4 + grid + ramp * 3
    header = struct.pack(">I4xI12s12x4s88x", 144 + len(table), 0x02100000, b"prtrCMYKLab ", b"acsp")
    return header + struct.pack(">I4sII", 1, b"A2B0", 144, len(table)) + table


def set_header_size(content, width, height):
    offset = content.index(b"\xff\xc0") + 5
    return content[:offset] + struct.pack(">HH", height, width) + content[offset + 4 :]


@pytest.mark.parametrize("orientation", range(1, 9))
def test_exif_orientation_is_applied_once(orientation):
    image = Image.new("RGB", (800, 600), "white")
    image.paste(RED, (0, 0, 400, 200))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    content = encode_image(image, "JPEG", exif=exif)

    photo = normalize_photo(content)

    expected = ImageOps.exif_transpose(Image.open(io.BytesIO(content)))
    assert np.array_equal(photo, expected)
    assert normalize_photo(encode_jpeg(photo)).size == expected.size


@pytest.mark.parametrize(
    "exif",
    [b"garbage", b"MM\0*" + struct.pack(">IHHHIII", 8, 1, ExifTags.Base.Orientation, 4, 2, 5000, 0)],
    ids=["not tiff", "orientation offset beyond the end"],
)
@pytest.mark.filterwarnings("ignore::UserWarning")
def test_malformed_exif_is_ignored(exif):
    assert normalize_photo(create_jpeg(exif=b"Exif\0\0" + exif, dpi=(72, 72))).size == (800, 600)


def test_encoded_photo_has_no_metadata():
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    content = create_jpeg(exif=exif, comment=b"home address", xmp=b"<x/>", icc_profile=SRGB_PROFILE)

    stored = Image.open(io.BytesIO(encode_jpeg(normalize_photo(content))))

    assert [marker for marker, _ in stored.applist] == ["APP0"]


def test_colors_are_converted_through_the_profile():
    swapped_profile = SRGB_PROFILE.replace(b"rXYZ", b"tXYZ").replace(b"gXYZ", b"rXYZ").replace(b"tXYZ", b"gXYZ")

    photo = normalize_photo(create_jpeg(icc_profile=swapped_profile))

    assert photo.getpixel((0, 0)) == pytest.approx((30, 200, 30), abs=3)


def test_cmyk_is_converted_through_the_profile():
    content = encode_image(Image.new("CMYK", (800, 600), (255, 0, 0, 0)), "JPEG", icc_profile=create_cmyk_profile())

    assert normalize_photo(content).getpixel((0, 0)) == pytest.approx((119, 119, 119), abs=3)


@pytest.mark.parametrize("profile", [None, b"not a profile", SRGB_PROFILE], ids=["missing", "unreadable", "srgb"])
@pytest.mark.parametrize("mode", ["RGB", "CMYK"])
def test_colors_are_kept_without_a_differing_profile(mode, profile):
    content = encode_image(Image.new("RGB", (800, 600), RED).convert(mode), "JPEG", icc_profile=profile)

    assert normalize_photo(content).getpixel((0, 0)) == pytest.approx(RED, abs=3)


def test_grayscale_photo_becomes_rgb():
    assert normalize_photo(encode_image(Image.new("L", (800, 600), 90), "JPEG")).getpixel((0, 0)) == (90, 90, 90)


def test_multi_picture_file_gives_its_first_frame():
    depth_map = Image.new("RGB", (200, 150))
    content = create_jpeg(image_format="MPO", save_all=True, append_images=[depth_map])

    photo = normalize_photo(content)

    assert photo.size == (800, 600)
    assert photo.getpixel((0, 0)) == pytest.approx(RED, abs=3)


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((4032, 3024), (1536, 1152)), ((2000, 3000), (1024, 1536)), ((3000, 1000), (1536, 512)), ((512, 512), (512, 512))],
)
def test_photo_is_downscaled_and_never_upscaled(size, expected_size):
    assert normalize_photo(create_jpeg(size)).size == expected_size


def test_short_side_under_512_is_refused():
    with pytest.raises(PhotoTooSmallError, match="800x511"):
        normalize_photo(create_jpeg((800, 511)))


def test_panorama_that_would_become_too_low_is_named_as_the_cause():
    with pytest.raises(PhotoTooSmallError, match="panorama"):
        normalize_photo(create_jpeg((3000, 800)))


def test_file_over_the_byte_limit_is_refused():
    with pytest.raises(ImageTooLargeError, match="bytes"):
        normalize_photo(create_jpeg().ljust(MAX_UPLOAD_BYTES + 1, b"\0"))


@pytest.mark.parametrize("side", [8001, 60000])
def test_photo_over_64_megapixels_is_refused_from_its_header(side):
    with pytest.raises(ImageTooLargeError, match="pixels"):
        normalize_photo(set_header_size(create_jpeg(), side, side))


@pytest.mark.parametrize("byte_count", [10, 300, 4000])
def test_truncated_jpeg_is_refused(byte_count):
    with pytest.raises(UnsupportedImageError, match="truncated"):
        normalize_photo(create_jpeg()[:byte_count])


@pytest.mark.parametrize("content", [b"", b"<svg/>", create_jpeg(image_format="PNG")], ids=["empty", "text", "png"])
def test_other_formats_are_refused(content):
    with pytest.raises(UnsupportedImageError, match="not a JPEG"):
        normalize_photo(content)
