import pytest
from sqlalchemy import func, update

from remaison.designs.models import Design
from tests.support.api_user import read_error, read_json


def list_design_ids(user, **params):
    page = read_json(user.get("/designs", params=params))
    return [design["id"] for design in page["items"]], page["nextCursor"]


def list_pages(user, limit):
    design_ids, cursor = list_design_ids(user, limit=limit)
    pages = [design_ids]
    while cursor:
        design_ids, cursor = list_design_ids(user, limit=limit, cursor=cursor)
        pages.append(design_ids)
    return pages


@pytest.fixture
def design_ids(user, services):
    """Four succeeded designs, newest first."""
    return [user.generate_design(services)["id"] for _ in range(4)][::-1]


def test_pages_are_newest_first_and_end_without_an_empty_one(user, design_ids):
    assert list_pages(user, limit=2) == [design_ids[:2], design_ids[2:]]


def test_designs_of_the_same_instant_are_each_listed_once(user, services, design_ids):
    with services.database.begin() as session:
        session.execute(update(Design).values(created_at=func.now()))

    assert sorted(design_id for [design_id] in list_pages(user, limit=1)) == sorted(design_ids)


def test_cursor_survives_the_deletion_of_its_design(user, design_ids):
    _, cursor = list_design_ids(user, limit=2)
    user.delete_design({"id": design_ids[1]})

    assert list_design_ids(user, cursor=cursor) == (design_ids[2:], None)


def test_list_holds_only_own_succeeded_designs(user, other_user, services):
    other_user.generate_design(services)
    user.cancel_design(user.create_design())
    user.generate_design(services, user.build_request("replace", replacementText="a nude woman"))
    user.create_design()

    assert list_design_ids(user) == ([], None)


def test_list_filters_by_source_photo(user, services):
    design = user.generate_design(services)
    user.generate_design(services)

    assert list_design_ids(user, sourcePhotoId=design["sourcePhotoId"]) == ([design["id"]], None)


@pytest.mark.parametrize(
    "params", [{"cursor": "abc"}, {"cursor": f"{'9' * 18}-{'0' * 32}"}, {"limit": 0}, {"limit": 101}]
)
def test_invalid_page_parameters_are_refused(user, params):
    assert read_error(user.get("/designs", params=params)) == (422, "invalid_request")
