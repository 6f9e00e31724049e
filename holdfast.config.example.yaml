# Build configuration for phones. Copy it to holdfast.config.yaml and edit the copy.
# Every key is optional, and every address must be HTTPS.

# An e-mail address or URL, sent in the User-Agent header so that providers can reach you.
# contact: ops@example.org

# The catalog that `npm run packs` writes to dist/packs/, on any static host.
# Without it, packs install from the copy inside the app and never update.
# packCatalogUrl: https://packs.example.org/catalog.json

# Raster map tiles, 256 pixels, zoom 10 to 16. Without them, regions hold places only.
# OpenStreetMap's own tile servers forbid offline downloads; docs/maps.md says how to host tiles.
# This basemap is public domain and covers the United States. Ask before downloading in bulk.
# tiles:
#   url: https://basemap.nationalmap.gov/arcgis/rest/services/USGSTopo/MapServer/tile/{z}/{y}/{x}
#   attribution: U.S. Geological Survey

# The source of nearby places. The default is the public server below, whose operators
# ask widely used apps to run their own.
# overpassUrl: https://overpass-api.de/api/interpreter

# Android only. With a key the map is drawn by Google Maps, which reports to Google.
# googleMapsApiKey: your-key
