"""Re-encoding of uploaded photos."""

from io import BytesIO

from PIL import Image, ImageOps

from lovage.errors import ApiError

MAX_PIXEL_COUNT = 50_000_000
MAX_EDGE_PIXELS = 1600
JPEG_QUALITY = 90


class UnreadableImageError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            422, "unreadable_image", "Couldn't read this image, try again in better light"
        )


class ImageTooLargeError(ApiError):
    def __init__(self) -> None:
        super().__init__(413, "image_too_large", f"file must have at most {MAX_PIXEL_COUNT} pixels")


def decode_photo(content: bytes) -> Image.Image:
    """Return `content` upright, downscaled and in RGBA. Its size is checked before decoding."""
    try:
        image = Image.open(BytesIO(content), formats=["JPEG", "PNG", "WEBP"])
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise ImageTooLargeError
        image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
        return ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError:
        raise ImageTooLargeError from None
    except (OSError, SyntaxError, ValueError):
        raise UnreadableImageError from None


def reencode_photo(content: bytes) -> bytes:
    """Return `content` as a JPEG with no metadata, with transparent areas white."""
    image = decode_photo(content)
    opaque_image = Image.new("RGB", image.size, "white")
    opaque_image.paste(image, mask=image)
    output = BytesIO()
    opaque_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
