"""Checks an uploaded photo and prepares it for the model, in memory."""

from io import BytesIO

from PIL import Image, ImageOps

from threepot.errors import ApiError
from threepot.schemas.errors import ErrorCode

MAX_PHOTO_BYTES = 2 * 1024 * 1024
MAX_EDGE_PIXELS = 1024
JPEG_SIGNATURE = b"\xff\xd8"
JPEG_QUALITY = 85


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
            return ImageOps.exif_transpose(image).convert("RGB")
    except Image.DecompressionBombError as error:
        raise ApiError(ErrorCode.PHOTO_TOO_LARGE, size_message) from error
    except OSError as error:
        raise ApiError(ErrorCode.PHOTO_CORRUPT, "photo is truncated or corrupt") from error
