class ImageInputError(Exception):
    """An uploaded file cannot be used. The message names the cause."""


class ImageTooLargeError(ImageInputError):
    pass


class UnsupportedImageError(ImageInputError):
    pass


class PhotoTooSmallError(ImageInputError):
    pass


class InvalidMaskError(ImageInputError):
    pass
