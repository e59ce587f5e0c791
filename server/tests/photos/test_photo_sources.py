from pathlib import Path

import pytest

from remaison.photos.example_catalog import EXAMPLES_DIRECTORY, ExampleKey
from tests.support.api_user import read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.database import is_storage_consistent

APP_EXAMPLES_DIRECTORY = Path(__file__).parents[3] / "assets" / "examples"


@pytest.mark.parametrize("example_key", ExampleKey)
def test_example_equals_the_one_that_the_app_bundles(example_key):
    name = f"{example_key}.jpg"

    assert (EXAMPLES_DIRECTORY / name).read_bytes() == (APP_EXAMPLES_DIRECTORY / name).read_bytes()


def test_example_photo_has_the_size_of_its_file(user):
    photo = user.create_example_photo()

    assert user.download_image(photo["storageKey"]).size == (photo["width"], photo["height"])


def test_concurrent_requests_for_an_example_return_one_photo(user):
    photos = run_concurrently(*[user.create_example_photo] * 3)

    assert len({photo["id"] for photo in photos}) == 1


def test_each_user_has_their_own_example_photo(user, other_user):
    assert user.create_example_photo()["id"] != other_user.create_example_photo()["id"]


def test_design_photo_is_an_exact_copy_of_the_result(user, services):
    design = user.generate_design(services, user.build_request("replace"))

    photo = user.create_design_photo(design)

    assert photo["origin"] == "design"
    assert user.get(f"/files/{photo['storageKey']}").content == user.get(f"/files/{design['resultKey']}").content


def test_concurrent_requests_for_a_design_photo_make_one_copy(user, services):
    design = user.generate_design(services)

    photos = run_concurrently(*[lambda: user.create_design_photo(design)] * 3)

    assert len({photo["id"] for photo in photos}) == 1
    assert is_storage_consistent(services)


def test_unfinished_design_cannot_become_a_photo(user):
    response = user.post("/photos/from-design", json={"designId": user.create_design()["id"]})

    assert read_error(response) == (404, "not_found")


def test_design_of_another_user_cannot_become_a_photo(user, other_user, services):
    response = other_user.post("/photos/from-design", json={"designId": user.generate_design(services)["id"]})

    assert read_error(response) == (404, "not_found")


def test_chained_design_names_its_parent_and_the_original_photo(user, services):
    first = user.generate_design(services)
    second = user.generate_design(services, user.build_request("garden", user.create_design_photo(first)))
    third = user.generate_design(services, user.build_request("replace", user.create_design_photo(second)))

    assert [design["parentDesignId"] for design in (first, second, third)] == [None, first["id"], second["id"]]
    assert {design["originalPhotoKey"] for design in (first, second, third)} == {first["sourcePhotoKey"]}


def test_recent_photos_are_the_own_uploads_of_succeeded_designs(user, other_user, services):
    older, newer = user.generate_design(services), user.generate_design(services)
    user.generate_design(services, user.build_request(photo=user.create_example_photo()))
    user.generate_design(services, user.build_request(photo=user.create_design_photo(newer)))
    user.cancel_design(user.create_design())
    other_user.generate_design(services)

    photos = read_json(user.get("/photos"))["items"]

    assert [photo["id"] for photo in photos] == [newer["sourcePhotoId"], older["sourcePhotoId"]]
