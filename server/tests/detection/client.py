from io import BytesIO

from PIL import Image
from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_photo(size=(64, 48), mode="RGB", **options):
    return encode_image(Image.linear_gradient("L").resize(size).convert(mode), **options)


def post_photo(account, photo=None, **fields):
    file = FileStorage(BytesIO(create_photo() if photo is None else photo), "photo.jpg")
    # Encoded here, because the test client leaves the temporary file of a large body open.
    boundary, body = encode_multipart({"photo": file, **fields})
    content_type = f"multipart/form-data; boundary={boundary}"
    return account.client.post("/pantry/detect", data=body, content_type=content_type)
