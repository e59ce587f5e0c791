from remaison.designs.deletion import purge_unused_data
from tests.support.api_user import read_error
from tests.support.database import advance_time, count_rows, is_storage_consistent, list_stored_keys

CONTENT_TABLES = {"designs", "source_photos", "masks", "stored_files"}


def is_readable(user, storage_key):
    return user.get(f"/files/{storage_key}").status_code == 200


def has_no_content(services):
    return CONTENT_TABLES.isdisjoint(count_rows(services)) and not list_stored_keys(services)


def test_deleted_design_and_its_file_are_not_found(user, services):
    design = user.generate_design(services)

    user.delete_design(design)

    assert read_error(user.get(f"/designs/{design['id']}")) == (404, "not_found")
    assert read_error(user.get(f"/files/{design['resultKey']}")) == (404, "not_found")


def test_deleting_the_only_design_removes_its_photo_mask_and_thumbnails(user, services):
    user.delete_design(user.generate_design(services, user.build_request("replace")))

    assert has_no_content(services)


def test_deletion_keeps_a_shared_photo_and_removes_an_unshared_mask(user, services):
    photo = user.upload_photo()
    design = user.generate_design(services, user.build_request("replace", photo))
    user.generate_design(services, user.build_request("garden", photo))

    user.delete_design(design)

    assert is_readable(user, photo["storageKey"])
    assert not is_readable(user, design["maskKey"])


def test_mask_stays_while_a_queued_design_uses_it(user, services):
    body = user.build_request("replace")
    design = user.generate_design(services, body)
    queued_design = user.create_design(body | {"options": {"replacementText": "a plant"}})

    user.delete_design(design)
    services.queue.run_all(services)

    assert user.get_design(queued_design)["status"] == "succeeded"


def test_canceled_design_does_not_retain_a_photo(user, services):
    body = user.build_request()
    user.cancel_design(user.create_design(body))

    user.delete_design(user.generate_design(services, body))

    assert has_no_content(services)


def test_example_survives_the_deletion_of_its_designs(user, services):
    design = user.generate_design(services, user.build_request(photo=user.create_example_photo()))

    user.delete_design(design)
    user.delete("/designs")

    assert is_readable(user, design["sourcePhotoKey"])


def test_unused_copy_of_a_result_is_deleted_with_its_design(user, services):
    design = user.generate_design(services)
    photo = user.create_design_photo(design)
    user.post_mask(photo)

    user.delete_design(design)

    assert read_error(user.get(f"/files/{photo['storageKey']}")) == (404, "not_found")
    assert has_no_content(services)


def test_canceled_design_does_not_retain_the_copy_of_a_result(user, services):
    parent = user.generate_design(services)
    user.cancel_design(user.create_design(user.build_request(photo=user.create_design_photo(parent))))

    user.delete_design(parent)

    assert has_no_content(services)


def test_unused_copy_of_another_result_is_kept(user, services):
    photo = user.create_design_photo(user.generate_design(services))

    user.delete_design(user.generate_design(services))

    assert is_readable(user, photo["storageKey"])


def test_copy_of_a_result_stays_while_a_queued_design_uses_it(user, services):
    parent = user.generate_design(services)
    child = user.create_design(user.build_request(photo=user.create_design_photo(parent)))

    user.delete_design(parent)
    services.queue.run_all(services)

    child = user.get_design(child)
    assert (child["status"], child["parentDesignId"]) == ("succeeded", None)


def test_original_photo_stays_until_the_last_design_of_its_chain_is_deleted(user, services):
    parent = user.generate_design(services)
    child = user.generate_design(services, user.build_request(photo=user.create_design_photo(parent)))

    user.delete_design(parent)
    assert is_readable(user, child["originalPhotoKey"])
    user.delete_design(child)

    assert has_no_content(services)


def test_deleting_all_designs_covers_every_status(user, services):
    parent = user.generate_design(services)
    user.cancel_design(user.create_design(user.build_request("replace")))
    user.create_design(user.build_request(photo=user.create_design_photo(parent)))

    assert user.delete("/designs").status_code == 204
    services.queue.run_all(services)

    assert has_no_content(services)


def test_deleting_all_designs_keeps_those_of_other_users(user, other_user, services):
    design = other_user.generate_design(services)

    user.delete("/designs")

    assert is_readable(other_user, design["resultKey"])


def test_purge_removes_canceled_designs_and_unused_uploads_after_24_hours(user, services):
    user.cancel_design(user.create_design(user.build_request("replace")))
    user.build_request("paint")
    advance_time(services, hours=24)

    purge_unused_data(services)

    assert has_no_content(services)


def test_purge_keeps_everything_younger_than_24_hours(user, services):
    user.cancel_design(user.create_design(user.build_request("replace")))
    user.build_request("paint")
    advance_time(services, hours=23)
    row_counts = count_rows(services)

    purge_unused_data(services)

    assert count_rows(services) == row_counts


def test_purge_removes_an_unused_mask_of_a_retained_photo(user, services):
    photo = user.upload_photo()
    design = user.generate_design(services, user.build_request("replace", photo))
    user.post_mask(photo)
    advance_time(services, days=30)

    purge_unused_data(services)

    assert count_rows(services)["masks"] == 1
    assert is_readable(user, design["maskKey"])
    assert is_storage_consistent(services)
