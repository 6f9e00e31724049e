# Build configuration for phones. Copy it to holdfast.config.yaml and edit the copy.
# Every key is optional, and every address must be HTTPS.

# An e-mail address or URL, sent in the User-Agent header so that providers can reach you.
# contact: ops@example.org

# The catalog that `npm run packs` writes to dist/packs/, on any static host.
# Without it, packs install from the copy inside the app and never update.
# packCatalogUrl: https://packs.example.org/catalog.json
