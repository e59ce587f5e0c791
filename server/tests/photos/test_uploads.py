import pytest
from PIL import ExifTags, Image

from remaison.flags.service import Flag
from tests.support.api_user import read_error, read_json
from tests.support.database import count_rows, list_stored_keys
from tests.support.images import create_jpeg, create_mask_png

MEGABYTE = 1024 * 1024


def test_photo_is_stored_upright_downscaled_and_without_metadata(user):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Camera"})

    photo = user.upload_photo(create_jpeg((2048, 1536), exif=exif))

    stored_image = user.download_image(photo["storageKey"])
    assert stored_image.size == (photo["width"], photo["height"]) == (1152, 1536)
    assert not stored_image.getexif()


def test_photo_has_a_thumbnail(user):
    photo = user.upload_photo(create_jpeg((1280, 960)))

    assert user.download_image(photo["thumbnailKey"]).size == (640, 480)


def test_photo_of_exactly_ten_megabytes_is_accepted(user):
    assert user.post_photo(create_jpeg().ljust(10 * MEGABYTE, b"\0")).status_code == 201


@pytest.mark.parametrize(
    ("create_content", "expected_error"),
    [
        pytest.param(
            lambda: create_jpeg().ljust(10 * MEGABYTE + 1, b"\0"), (413, "file_too_large"), id="one byte over"
        ),
        pytest.param(lambda: bytes(11 * MEGABYTE), (413, "file_too_large"), id="body over the limit"),
        pytest.param(lambda: create_jpeg()[:2000], (415, "unsupported_image"), id="truncated"),
        pytest.param(create_mask_png, (415, "unsupported_image"), id="png"),
        pytest.param(bytes, (415, "unsupported_image"), id="empty"),
        pytest.param(lambda: create_jpeg((800, 511)), (422, "photo_too_small"), id="small"),
    ],
)
def test_refused_photo_stores_nothing(user, services, create_content, expected_error):
    assert read_error(user.post_photo(create_content())) == expected_error
    assert list_stored_keys(services) == set()
    assert "source_photos" not in count_rows(services)


def test_upload_cannot_claim_to_be_an_example(user):
    assert read_error(user.post_photo(origin="example")) == (422, "invalid_request")


def test_photos_and_masks_share_the_upload_limit(user, services):
    services.flags.set_value(Flag.UPLOAD_LIMIT, 1)
    photo = user.upload_photo()

    assert read_error(user.post_photo()) == read_error(user.post_mask(photo)) == (429, "rate_limited")


def test_server_computes_the_mask_coverage(user):
    mask = read_json(user.post_mask(user.upload_photo(), create_mask_png(box=(0, 0, 320, 256))), 201)

    assert mask["coverage"] == 0.25


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(create_mask_png(size=(512, 640)), id="another size"),
        pytest.param(create_mask_png(box=(0, 0, 40, 40)), id="under 0.5 percent"),
        pytest.param(create_jpeg(), id="jpeg"),
    ],
)
def test_unusable_mask_is_refused(user, content):
    assert read_error(user.post_mask(user.upload_photo(), content)) == (422, "invalid_mask")


def test_mask_for_the_photo_of_another_user_is_not_found(user, other_user):
    assert read_error(other_user.post_mask(user.upload_photo())) == (404, "not_found")
