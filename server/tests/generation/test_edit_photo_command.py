import pytest
from PIL import Image

from remaison.generation.edit_photo_command import main


@pytest.fixture(autouse=True)
def working_directory(tmp_path, monkeypatch, model_server):
    monkeypatch.chdir(tmp_path)
    monkeypatch.setenv("IMAGE_MODEL_URL", model_server.url)
    Image.new("RGB", (640, 512), "white").save("photo.jpg")


def test_command_writes_the_edited_photo():
    main(["photo.jpg", "result.png", "--tool", "garden", "--style", "zen"])

    with Image.open("result.png") as result:
        assert result.getcolors() == [(640 * 512, (0, 0, 0))]


def test_command_limits_replace_to_the_mask():
    mask = Image.new("1", (640, 512))
    mask.paste(1, (0, 0, 200, 200))
    mask.save("mask.png")

    main(["photo.jpg", "result.png", "--tool", "replace", "--mask", "mask.png", "--replacement-text", "a lamp"])

    with Image.open("result.png") as result:
        assert result.getpixel((100, 100)) != result.getpixel((400, 400)) == (255, 255, 255)


def test_command_names_a_missing_option():
    with pytest.raises(SystemExit, match=r"options\.style is required"):
        main(["photo.jpg", "result.png", "--tool", "garden"])


def test_command_names_a_missing_setting(monkeypatch):
    monkeypatch.delenv("IMAGE_MODEL_URL")

    with pytest.raises(SystemExit, match="IMAGE_MODEL_URL"):
        main(["photo.jpg", "result.png", "--tool", "garden", "--style", "zen"])
