from dev.sample_designs import PRO_EMAIL
from tests.support.api_user import ApiUser, read_json


def list_designs(user):
    return read_json(user.get("/designs"))["items"]


def test_pro_login_starts_with_three_paint_designs_of_different_examples(client):
    designs = list_designs(ApiUser(client, email=PRO_EMAIL))
    assert [design["tool"] for design in designs] == ["paint"] * 3
    assert len({design["sourcePhotoKey"] for design in designs}) == 3


def test_second_pro_login_adds_no_designs(client):
    ApiUser(client, email=PRO_EMAIL)
    assert len(list_designs(ApiUser(client, email=PRO_EMAIL))) == 3


def test_pro_address_without_a_subscription_starts_empty(client):
    assert list_designs(ApiUser(client, subscription_status=None, email=PRO_EMAIL)) == []


def test_other_logins_start_empty(user):
    assert list_designs(user) == []
