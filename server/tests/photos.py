"""Images for tests, drawn with Pillow's bundled font."""

from io import BytesIO

from PIL import Image, ImageDraw

UNREADABLE_ERROR = {
    "code": "unreadable_image",
    "message": "Couldn't read this image, try again in better light",
}


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def upload_image(user, image):
    return user.upload_file(encode_image(image)).json["key"]


def analyze_image(user, image, kind):
    return user.post("/analysis/photo", json={"photoKey": upload_image(user, image), "kind": kind})


def draw_text(text, font_size=40):
    image = Image.new("RGB", (1000, 600), "white")
    ImageDraw.Draw(image).text((60, 80), text, "black", font_size=font_size, spacing=font_size)
    return image


def draw_plate():
    image = Image.new("RGB", (800, 600), "saddlebrown")
    canvas = ImageDraw.Draw(image)
    canvas.circle((400, 300), 250, "white")
    canvas.circle((350, 280), 90, "salmon")
    return image
