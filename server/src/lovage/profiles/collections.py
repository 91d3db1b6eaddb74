from lovage.profiles import models, schemas
from lovage.records.collection import Collection

PROFILES = Collection("profiles", models.Profile, schemas.ProfileInput, schemas.Profile)
