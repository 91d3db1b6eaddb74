"""Recognition of a CSV file's columns by their names."""

import re
from collections.abc import Sequence

from lovage.toilets.normalization import normalize_text

# The column names of each field, in order of preference, in lower case and without separators.
COLUMN_NAMES = {
    "lat": "latitude lat breitengrad breite latitud latitudine breedtegraad ylat",
    "lng": "longitude lng lon long langengrad laengengrad lange longitud longitudine lengtegraad"
    " xlong",
    "point": "geopoint2d geopoint latlng latlon latlong latitudelongitude coordinates coordonnees"
    " coordonneesgeo koordinaten coordenadas geolocation geolocalisation position point gps"
    " geometry geometrie geom thegeom wkt wktlnglat geoshape shape georeference location location1",
    "lng_lat": "lnglat lonlat longlat longitudelatitude",
    "y": "y ycoord ycoordinate coordy pointy",
    "x": "x xcoord xcoordinate coordx pointx",
    "name": "name toiletname facilityname restroomname washroomname sitename locationname"
    " placename parkname title facility nom libelle bezeichnung nombre nome denominazione naam"
    " site location standort locatie",
    "address": "address address1 streetaddress fulladdress street adresse strasse direccion"
    " indirizzo adres",
    "hours": "hours openinghours hoursofoperation operatinghours openhours hoursopen openingtimes"
    " horaire horaires horairesdouverture horairesouverture offnungszeiten oeffnungszeiten"
    " oeffnungszeit horario orari orario openingstijden",
    "fee": "price cost charge fee hasfee paymentrequired paid tarif prix payant preis gebuhr"
    " entgelt kostenpflichtig precio prezzo prijs",
    "free": "free isfree nopayment gratuit gratis kostenlos kostenfrei",
    "accessibility": "wheelchair wheelchairaccess wheelchairaccessible accessible isaccessible"
    " accessibility ada adaaccessible disabledaccess handicapaccessible ishandicappedaccessible"
    " accespmr pmr accessibilitepmr accessiblepmr accessibilite barrierefrei rollstuhlgerecht"
    " accesible accesibilidad accessibile rolstoeltoegankelijk",
    "access": "access accesstype acces zugang acceso accesso toegang",
    "customers_only": "customersonly customeronly iscustomersonly",
    "status": "status operationalstatus facilitystatus statut etat zustand estado stato"
    " operational active",
    "closed": "closed isclosed temporarilyclosed outofservice",
}
# For a field with none of its names, a longer name that contains one of these, as in "geo_lat".
COLUMN_KEYWORD_PATTERNS = {
    "lat": re.compile(r"latitude|\blat\b"),
    "lng": re.compile(r"longitude|\b(lng|lon)\b|\blong$"),
    "accessibility": re.compile(r"wheel ?(chair|access)|rollstuhl|\bpmr\b"),
    "status": re.compile(r"(status|statut)$"),
}
POSITION_FIELD_SETS = [{"lat", "lng"}, {"point"}, {"lng_lat"}, {"x", "y"}]
# Units and reference systems, as in "Latitude (deg)" and "lat_wgs84".
QUALIFIER_PATTERN = re.compile(r"\([^()]*\)|\[[^\[\]]*\]|wgs.?84", re.IGNORECASE)

ColumnIndexes = dict[str, list[int]]


def match_columns(header: Sequence[str]) -> ColumnIndexes:
    """Return the indexes in `header` of each field that it has, in order of preference."""
    titles = [normalize_text(QUALIFIER_PATTERN.sub("", name)) for name in header]
    keys = [title.replace(" ", "") for title in titles]
    columns = {
        field: indexes
        for field, names in COLUMN_NAMES.items()
        if (indexes := [keys.index(name) for name in names.split() if name in keys])
    }
    for index, title in enumerate(titles):
        fields = [field for field, regex in COLUMN_KEYWORD_PATTERNS.items() if regex.search(title)]
        # A name with two keywords, such as "lat_lng", is neither field.
        if len(fields) == 1:
            columns.setdefault(fields[0], [index])
    return columns


def has_position_columns(columns: ColumnIndexes) -> bool:
    return any(columns.keys() >= fields for fields in POSITION_FIELD_SETS)
