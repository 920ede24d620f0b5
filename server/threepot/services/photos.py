"""Checks an uploaded photo and prepares it for the model, in memory."""

import struct
from io import BytesIO

from PIL import ExifTags, Image

from threepot.errors import ApiError
from threepot.schemas.errors import ErrorCode

MAX_PHOTO_BYTES = 2 * 1024 * 1024
MAX_EDGE_PIXELS = 1024
JPEG_SIGNATURE = b"\xff\xd8"
JPEG_QUALITY = 85
TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def sanitize_photo(upload: bytes) -> bytes:
    """Return `upload` as an upright RGB JPEG with no metadata, or raise a photo error."""
    check_upload(upload)
    image = decode_upright_image(upload)
    image.info.clear()  # Pillow would otherwise copy the comment segment.
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def check_upload(upload: bytes) -> None:
    if not upload:
        raise ApiError(ErrorCode.PHOTO_EMPTY, "photo has 0 bytes")
    if len(upload) > MAX_PHOTO_BYTES:
        message = f"photo must be at most {MAX_PHOTO_BYTES} bytes, got {len(upload)}"
        raise ApiError(ErrorCode.PHOTO_TOO_LARGE, message)
    if not upload.startswith(JPEG_SIGNATURE):
        raise ApiError(ErrorCode.PHOTO_NOT_JPEG, "photo must be a JPEG")


def decode_upright_image(jpeg: bytes) -> Image.Image:
    size_message = f"photo must be at most {MAX_EDGE_PIXELS} px on its long edge"
    try:
        # `open` reads only the header, so an oversized image is never decoded.
        with Image.open(BytesIO(jpeg), formats=["JPEG"]) as image:
            if max(image.size) > MAX_EDGE_PIXELS:
                raise ApiError(ErrorCode.PHOTO_TOO_LARGE, f"{size_message}, got {max(image.size)}")
            return apply_orientation(image).convert("RGB")
    except (Image.DecompressionBombError, Image.DecompressionBombWarning) as error:
        raise ApiError(ErrorCode.PHOTO_TOO_LARGE, size_message) from error
    except OSError as error:
        raise ApiError(ErrorCode.PHOTO_CORRUPT, "photo is truncated or corrupt") from error


def apply_orientation(image: Image.Image) -> Image.Image:
    # `ImageOps.exif_transpose` also rewrites the other tags, and raises if any is malformed.
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except (IndexError, SyntaxError, struct.error):  # Pillow's errors for unreadable EXIF.
        return image
    transposition = TRANSPOSITION_BY_ORIENTATION.get(orientation)
    return image if transposition is None else image.transpose(transposition)
