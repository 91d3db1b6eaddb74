from io import BytesIO
from unittest.mock import Mock

import pytest
from PIL import ExifTags, Image, ImageFile

from lovage.media.routes import MAX_UPLOAD_BYTES
from tests.photos import UNREADABLE_ERROR, draw_plate, encode_image


def upload_and_download(user, content):
    return user.get(f"/media/{user.upload_file(content).json['key']}")


def load_stored_image(user, content):
    return Image.open(BytesIO(upload_and_download(user, content).data))


@pytest.fixture
def decode_pixels(monkeypatch):
    mock = Mock()
    monkeypatch.setattr(ImageFile.ImageFile, "load", mock)
    return mock


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_photo_is_stored_as_jpeg(user, image_format):
    assert load_stored_image(user, encode_image(draw_plate(), image_format)).format == "JPEG"


def test_metadata_is_removed(user):
    exif = Image.Exif()
    exif[ExifTags.Base.Model] = "private"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 0.0)}
    content = encode_image(draw_plate(), exif=exif, comment="private", xmp=b"private")

    stored_content = upload_and_download(user, content).data

    assert not Image.open(BytesIO(stored_content)).getexif()
    assert b"private" not in stored_content


def test_exif_rotation_is_applied_to_the_pixels(user):
    image = Image.new("RGB", (200, 100), "white")
    image.paste("black", (0, 0, 50, 50))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6  # 90 degrees clockwise

    stored_image = load_stored_image(user, encode_image(image, exif=exif))

    assert stored_image.size == (100, 200)
    assert stored_image.getpixel((90, 10)) == (0, 0, 0)


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((3200, 2400), (1600, 1200)), ((1000, 4000), (400, 1600)), ((640, 480), (640, 480))],
)
def test_longer_edge_is_at_most_1600_pixels(user, size, expected_size):
    assert load_stored_image(user, encode_image(Image.new("RGB", size))).size == expected_size


def test_transparent_area_becomes_white(user):
    content = encode_image(Image.new("RGBA", (10, 10)), "PNG")

    assert load_stored_image(user, content).getpixel((5, 5)) == (255, 255, 255)


def test_file_of_exactly_10_megabytes_is_accepted(user):
    content = encode_image(draw_plate()).ljust(MAX_UPLOAD_BYTES, b"\0")

    assert user.upload_file(content).status_code == 201


@pytest.mark.parametrize("excess_bytes", [1, 1_000_000])
def test_file_over_10_megabytes_is_refused_before_decoding(user, decode_pixels, excess_bytes):
    content = encode_image(draw_plate()).ljust(MAX_UPLOAD_BYTES + excess_bytes, b"\0")

    response = user.upload_file(content)

    assert (response.status_code, response.json.get("code")) == (413, "file_too_large")
    decode_pixels.assert_not_called()


@pytest.mark.parametrize("size", [(10_000, 5_001), (14_000, 14_000)])
def test_image_over_50_megapixels_is_refused_before_decoding(user, decode_pixels, size):
    response = user.upload_file(encode_image(Image.new("1", size), "PNG"))

    assert (response.status_code, response.json["code"]) == (413, "image_too_large")
    decode_pixels.assert_not_called()


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"not an image", id="text"),
        pytest.param(encode_image(draw_plate())[:3000], id="truncated JPEG"),
        pytest.param(encode_image(draw_plate(), "PNG")[:1000], id="truncated PNG"),
        pytest.param(encode_image(draw_plate(), "GIF"), id="unsupported format"),
    ],
)
def test_corrupt_image_is_unreadable(user, content):
    response = user.upload_file(content)

    assert (response.status_code, response.json) == (422, UNREADABLE_ERROR)


def test_pdf_is_stored_unchanged(user):
    response = upload_and_download(user, b"%PDF-1.7 report")

    assert (response.mimetype, response.data) == ("application/pdf", b"%PDF-1.7 report")


def test_upload_without_a_file_names_the_field(user):
    response = user.post("/media", data={})

    assert (response.status_code, list(response.json["details"])) == (422, ["file"])
