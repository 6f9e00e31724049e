# Build configuration for phones. Copy it to holdfast.config.yaml and edit the copy.
# Every key is optional, and every address must be HTTPS.

# An e-mail address or URL, sent in the User-Agent header so that providers can reach you.
# contact: ops@example.org

# The catalog that `npm run packs` writes to dist/packs/, on any static host.
# Without it, packs install from the copy inside the app and never update.
# packCatalogUrl: https://packs.example.org/catalog.json

# The assistant's two GGUF models, on any static host; see docs/models.md. There is no default.
# Without them, the assistant answers with the guides' own steps and offers no download.
# models:
#   instruct:
#     name: My instruct model
#     url: https://models.example.org/instruct.gguf
#     sizeBytes: 1000000000
#     sha256: the 64 hex digits that sha256sum prints
#   embedder:
#     name: My embedder
#     url: https://models.example.org/embedder.gguf
#     sizeBytes: 40000000
#     sha256: the 64 hex digits that sha256sum prints
#     pooling: mean
#     queryPrefix: ''
#     documentPrefix: ''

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
