"""Generates plain PDFs and images to upload."""

from io import BytesIO

from PIL import Image, ImageDraw, ImageFont
from reportlab.pdfgen.canvas import Canvas


def build_text_pdf(page_texts, encrypt=None):
    buffer = BytesIO()
    canvas = Canvas(buffer, encrypt=encrypt)
    for page_text in page_texts:
        text_object = canvas.beginText(50, 780)
        text_object.setLeading(18)
        text_object.textLines(page_text)
        canvas.drawText(text_object)
        canvas.showPage()
    canvas.save()
    return buffer.getvalue()


def draw_text_image(text, size=(1_000, 200), font_size=36):
    image = Image.new("RGB", size, "white")
    font = ImageFont.load_default(font_size)
    ImageDraw.Draw(image).text((font_size, font_size), text, "black", font, spacing=font_size)
    return image


def save_image(image, image_format="PNG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()
