from apiflask.fields import UploadFile

from lovage.schemas import ApiModel


class MediaInput(ApiModel):
    file: UploadFile


class StoredMedia(ApiModel):
    key: str
