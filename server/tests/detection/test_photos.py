import struct
import tempfile
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.detection.client import create_photo, encode_image, post_photo
from tests.responses import get_error

MEGABYTE = 1024 * 1024
JPEG = create_photo(size=(64, 48))


def replace_declared_size(jpeg, width, height):
    """Rewrite the frame header only, so that decoding the pixels would fail."""
    return jpeg.replace(struct.pack(">HH", 48, 64), struct.pack(">HH", height, width), 1)


def create_exif(**tags):
    exif = Image.Exif()
    exif.update({ExifTags.Base[name]: value for name, value in tags.items()})
    return exif


def open_received_image(ingredient_detector):
    return Image.open(BytesIO(ingredient_detector.received_jpegs[0]), formats=["JPEG"])


REJECTED_UPLOADS = {
    "empty": (b"", (400, "photo_empty")),
    "truncated_header": (JPEG[:40], (400, "photo_corrupt")),
    "truncated_pixels": (JPEG[:-60], (400, "photo_corrupt")),
    "text": (b"six eggs", (415, "photo_not_jpeg")),
    "png": (create_photo(image_format="PNG"), (415, "photo_not_jpeg")),
    "too_wide": (create_photo(size=(1025, 8)), (413, "photo_too_large")),
    "too_tall": (create_photo(size=(8, 1025)), (413, "photo_too_large")),
    "100_megapixels": (replace_declared_size(JPEG, 10_000, 10_000), (413, "photo_too_large")),
    "4_gigapixels": (replace_declared_size(JPEG, 65_000, 65_000), (413, "photo_too_large")),
    "over_photo_limit": (JPEG.ljust(2 * MEGABYTE + 1), (413, "photo_too_large")),
    "over_request_limit": (JPEG.ljust(5 * MEGABYTE), (413, "payload_too_large")),
}
ACCEPTED_UPLOADS = {
    "largest_edge": create_photo(size=(1024, 1024)),
    "largest_file": JPEG.ljust(2 * MEGABYTE),
    "progressive": create_photo(progressive=True),
    "grayscale": create_photo(mode="L"),
    "cmyk": create_photo(mode="CMYK"),
    "multi_picture": create_photo(
        image_format="MPO", save_all=True, append_images=[Image.new("RGB", (8, 8))]
    ),
    "unreadable_exif": create_photo(exif=b"Exif\0\0not a TIFF header", dpi=(72, 72)),
}


@pytest.mark.parametrize("name", REJECTED_UPLOADS)
def test_invalid_upload_returns_specific_error(account, name):
    upload, expected_error = REJECTED_UPLOADS[name]

    assert get_error(post_photo(account, upload)) == expected_error


@pytest.mark.parametrize("form", [{}, {"photo": "text"}])
def test_form_without_file_returns_422(account, form):
    response = account.client.post("/pantry/detect", data=form, content_type="multipart/form-data")

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("name", ACCEPTED_UPLOADS)
def test_valid_upload_reaches_model_as_rgb_jpeg(account, ingredient_detector, name):
    post_photo(account, ACCEPTED_UPLOADS[name])

    assert open_received_image(ingredient_detector).mode == "RGB"


@pytest.mark.parametrize(
    ("orientation", "stored_size", "marker_position"),
    [
        (1, (48, 32), (0, 0)),
        (2, (48, 32), (32, 0)),
        (3, (48, 32), (32, 16)),
        (4, (48, 32), (0, 16)),
        (5, (32, 48), (0, 0)),
        (6, (32, 48), (0, 32)),
        (7, (32, 48), (16, 32)),
        (8, (32, 48), (16, 0)),
    ],
)
def test_model_receives_upright_photo(
    account, ingredient_detector, orientation, stored_size, marker_position
):
    """Upright, the photo is a landscape with a white marker in its top left corner."""
    stored_image = Image.new("RGB", stored_size)
    stored_image.paste(Image.new("RGB", (16, 16), "white"), marker_position)

    post_photo(account, encode_image(stored_image, exif=create_exif(Orientation=orientation)))

    image = open_received_image(ingredient_detector).convert("1", dither=Image.Dither.NONE)
    assert (image.size, image.getbbox()) == ((48, 32), (0, 0, 16, 16))


@pytest.mark.parametrize(
    "metadata",
    [
        {"exif": create_exif(Artist="private")},
        {"exif": create_exif(Artist="private", Orientation=6)},
        {"comment": "private"},
        {"xmp": b"private"},
        {"icc_profile": b"private"},
    ],
)
def test_metadata_is_not_forwarded(account, ingredient_detector, metadata):
    post_photo(account, create_photo(**metadata))

    assert b"private" not in ingredient_detector.received_jpegs[0]


def test_large_upload_needs_no_temporary_file(account, monkeypatch, tmp_path):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path / "nonexistent"))

    assert post_photo(account, JPEG.ljust(MEGABYTE)).status_code == 200
