PRAGMA user_version = 3;
CREATE TABLE documents (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  );
INSERT INTO documents VALUES ('settings','{"units":"metric","regionOverride":"CA","lastCountry":"US","theme":"dark","isLowBatteryMode":false,"isBackgroundRelayEnabled":false,"isOnboarded":true}');
INSERT INTO documents VALUES ('profile','{"bloodType":"O-","allergies":"Penicillin","medications":"Warfarin 5 mg","contactText":"José 410 555 0100"}');
INSERT INTO documents VALUES ('tourniquet','{"appliedAt":1799409600000}');
INSERT INTO documents VALUES ('stick','{"stick":{"id":"f3:5c:9a:41:7e:2b","name":"Bangle.js 7e2b","battery":86,"rssi":-50,"firmware":"1.0.0","pairedAt":1799409605310,"lastSeen":1799409605560,"key":[179,200,225,178,190,26,97,55,129,26,156,17,120,246,201,91,214,166,193,175,43,29,99,125,188,194,91,240,48,45,110,148],"lastPressId":0,"isProfileOutdated":false}}');
INSERT INTO documents VALUES ('alertAreas','{"lastPosition":{"lat":39.29,"lon":-76.58},"knownNames":{},"selections":{"US":{"selectedNames":["Garrett, MD"],"deselectedNames":[],"position":{"lat":39.29,"lon":-76.58}}}}');
INSERT INTO documents VALUES ('outgoingSos','{"details":{"type":"trapped","note":"I''m in the sótano 🆘"},"broadcasts":[{"type":"trapped","note":"I''m in the sótano 🆘","nonce":"ba74be89dcbe6d8c","temporaryKey":null,"sentAt":1799409610000,"revision":1,"signedAt":1799409610000,"fix":{"lat":39.2885,"lon":-76.579,"accuracyMeters":8,"measuredAt":1799409600000},"remainingBroadcastMs":600000,"shouldKeepSending":false,"isCancelled":false,"isCancelAcknowledged":false,"receipts":{"03fd4378fb36e945930539c3707a5f8ef3c09f67f1ece43faddba2cf7a2613a8":false}}]}');
INSERT INTO documents VALUES ('meshMessages','[{"record":"AQEDAAAAAe7DBXnYtG2aN9m/1ChkgGh40ZzpqeR7TJ8HIy2FS7ikunS+idy+bYxrQM/Ka0DPyk0P3Ag9pMrQAAgACnVwgbt7ITnPIOX5/R25apyuMaELTsmaP/onUiufySt5VUMsZjvSFrGCou6r/eTL9j4pGzTZTXRZceGBZprK92w4rdbAInyBnnz0s82nr4gK","note":"SSdtIGluIHRoZSBzw7N0YW5vIPCfhpg=","receiptKey":null,"ttl":6,"sourceId":null,"signedAt":1799409610000},{"record":"AQIDAAAAAZkYzMZx8+SLBimUH6BmzZ9/8Ld5btbM+0aSFSkfPYRBTzNL4Y3ufV1rQM/Ka0DPyk0P3Ag9pNPkAAgAAAFYzxEtiDGlTmu5QYAXlTRFbUWx8+p08y+2WEbtD09gDydO4fPpS8yhkyrZm2Z266k43lFdjQab6Sp7GFfXIidOUTJxVyAsjwhQFV6BjNUM","note":"TmV4dCBkb29y","receiptKey":"MNG1pg4kVVbhbXttR0zamRiEQaK9O/h3tRKB86yKbAg=","ttl":5,"sourceId":762612551,"signedAt":1799409610000}]');
INSERT INTO documents VALUES ('incomingSos','[{"id":"8ae735e1-a8d2-87ce-88b6-f03d0c4e8f50","senderId":"9918ccc671f3e48b0629941fa066cd9f7ff0b7796ed6ccfb469215291f3d8441","direction":"in","type":"fire","note":"Next door","lat":39.2885,"lon":-76.5787676,"accuracyMeters":8,"locAt":1799409610000,"sentAt":1799409610000,"updatedAt":1799409610000,"ttl":5,"hops":1,"status":"sending","revision":1,"signature":"RW1FsfPqdPMvtlhG7Q9PYA8nTuHz6UvMoZMq2ZtmduupON5RXY0Gm+kqexhX1yInTlEycVcgLI8IUBVegYzVDA==","isVerified":true,"hasClockMismatch":false,"isExpired":false,"isDismissed":false}]');
CREATE TABLE downloads (
    key TEXT PRIMARY KEY NOT NULL,
    job TEXT NOT NULL,
    status TEXT NOT NULL
  );
INSERT INTO downloads VALUES ('pack/child-safety','{"kind":"pack","id":"child-safety","url":"https://packs.holdfast.test/child-safety-1.0.0-ac725f31.json","sizeBytes":34267,"sha256":"ac725f312bda6d84d3ec8ef902255d197a0766e49652eae6967a3e344715c0d3","metadata":{"title":"Child safety","topic":"child-safety","authority":"NHS, CDC and National Capital Poison Center","version":"1.0.0","description":"Fever, swallowed batteries, feeding a baby, and frightened or missing children.","id":"child-safety","file":"child-safety-1.0.0-ac725f31.json","sizeBytes":34267,"sha256":"ac725f312bda6d84d3ec8ef902255d197a0766e49652eae6967a3e344715c0d3","guides":[{"id":"missing-child","title":"Missing or separated child","lifeThreatening":true},{"id":"febrile-seizure","title":"Seizure with a fever in a child","lifeThreatening":true},{"id":"swallowed-battery","title":"Swallowed battery or magnet","lifeThreatening":true},{"id":"infant-feeding","title":"Feeding a baby in an emergency","lifeThreatening":false},{"id":"child-fever","title":"Fever in a child or baby","lifeThreatening":false},{"id":"children-coping","title":"Helping children cope","lifeThreatening":false}]}}','{"name":"paused"}');
CREATE TABLE packs (
    id TEXT PRIMARY KEY NOT NULL,
    entry TEXT NOT NULL,
    installed_at INTEGER NOT NULL
  );
INSERT INTO packs VALUES ('knots','{"title":"Knots","topic":"knots","authority":"Knot Society","version":"1.0.0","description":"Knots.","id":"knots","file":"knots-1.0.0-613adf13.json","sizeBytes":389,"sha256":"613adf13de83393f60214a3bf1b5639dd689f8c6dd5790a3d4efc6e0c6f49ab7","guides":[{"id":"bowline","title":"Knot 1.0.0","lifeThreatening":false}]}',1799409610000);
CREATE TABLE guides (
    id TEXT PRIMARY KEY NOT NULL,
    pack_id TEXT NOT NULL REFERENCES packs (id) ON DELETE CASCADE,
    guide TEXT NOT NULL
  );
INSERT INTO guides VALUES ('bowline','knots','{"id":"bowline","packId":"knots","title":"Knot 1.0.0","authority":"Knot Society","sourceUrl":"https://knots.example/bowline","otherSources":[],"verifiedAt":"2027-01-08","medical":false,"lifeThreatening":false,"searchTerms":[],"sections":[{"id":"steps","heading":"Tie it","body":"1. **Make a loop.** Keep it small.","searchTerms":["bowline","nudo rápido"]}]}');
CREATE INDEX guides_pack_id ON guides (pack_id);
CREATE TABLE chunks (
    id TEXT PRIMARY KEY NOT NULL,
    guide_id TEXT NOT NULL REFERENCES guides (id) ON DELETE CASCADE,
    section_id TEXT NOT NULL,
    text TEXT NOT NULL,
    embedding BLOB,
    embedding_model_id TEXT
  );
INSERT INTO chunks VALUES ('bowline#steps','bowline','steps','1. **Make a loop.** Keep it small.',NULL,NULL);
CREATE INDEX chunks_guide_id ON chunks (guide_id);
CREATE TABLE chat_messages (
    sequence INTEGER PRIMARY KEY NOT NULL,
    id TEXT NOT NULL UNIQUE,
    role TEXT NOT NULL,
    text TEXT NOT NULL,
    citations TEXT NOT NULL,
    details TEXT,
    created_at INTEGER NOT NULL
  );
INSERT INTO chat_messages VALUES (1,'67da1bc27bcf2b3af9f717f16fb7985f','user','bowline knot','[]',NULL,1799409610000);
INSERT INTO chat_messages VALUES (2,'205fb654152864740a256aff92da667f','assistant','1. **Make a loop.** Keep it small.','[{"guideId":"bowline","sectionId":"steps","guideTitle":"Knot 1.0.0","heading":"Tie it","body":"1. **Make a loop.** Keep it small.","authority":"Knot Society","sourceUrl":"https://knots.example/bowline"}]','{"kind":"answer","isMedical":false,"resolvedQuestion":"bowline knot","otherAgeGroups":[],"runnerUpGuides":[],"summary":[]}',1799409610000);
CREATE TABLE map_regions (
    id TEXT PRIMARY KEY NOT NULL,
    region TEXT NOT NULL,
    is_deleted INTEGER NOT NULL
  );
INSERT INTO map_regions VALUES ('19513778295e4ef5','{"id":"19513778295e4ef5","name":"Grand-mère’s block","bbox":[-76.5791,39.2884,-76.5789,39.2886],"zoomMin":10,"zoomMax":16,"tileCount":7,"completedTileCount":7,"blankTileCount":0,"sizeBytes":56,"state":"ready","failure":null,"poiFetchedAt":1799409610000}',0);
CREATE TABLE map_tiles (
    key TEXT PRIMARY KEY NOT NULL,
    size_bytes INTEGER NOT NULL
  ) WITHOUT ROWID;
INSERT INTO map_tiles VALUES ('10/294/390',8);
INSERT INTO map_tiles VALUES ('11/588/780',8);
INSERT INTO map_tiles VALUES ('12/1176/1561',8);
INSERT INTO map_tiles VALUES ('13/2353/3122',8);
INSERT INTO map_tiles VALUES ('14/4706/6244',8);
INSERT INTO map_tiles VALUES ('15/9413/12489',8);
INSERT INTO map_tiles VALUES ('16/18827/24978',8);
CREATE TABLE resource_pages (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    region_id TEXT NOT NULL REFERENCES map_regions (id) ON DELETE CASCADE,
    resources TEXT NOT NULL
  );
INSERT INTO resource_pages VALUES (1,'19513778295e4ef5','[{"id":"node/1","category":"hospital","kind":"hospital","name":"Hôpital Saint-Éloi","phone":"410-555-0100","lat":39.2885,"lon":-76.579,"regionId":"19513778295e4ef5","updatedAt":1799409610000}]');
CREATE INDEX resource_pages_region_id ON resource_pages (region_id);
CREATE TABLE alerts (
    key TEXT PRIMARY KEY NOT NULL,
    provider TEXT NOT NULL,
    alert TEXT NOT NULL
  );
INSERT INTO alerts VALUES ('nws:flood.024510.1799409600000','nws','{"id":"flood.024510.1799409600000","provider":"nws","headline":"Flash Flood Warning issued for Baltimore City","description":"Very heavy rain is making streams and drains overflow. Low roads, underpasses and basements are flooding.","instruction":"Move to higher ground now. Do not walk or drive through flood water.","severity":"severe","areaDesc":"Baltimore City","onset":1799409600000,"expires":1799431200000,"sourceUrl":"http://www.weather.gov","fetchedAt":1799409610000,"hasEndTime":true,"title":"Flash Flood Warning","senderName":"NWS Baltimore MD/Washington DC","sentAt":1799409600000,"guideId":"flood","areas":[{"name":"Baltimore City","countyCodes":["24510"]}],"messageId":"flood.024510.1799409600000","replacedMessageIds":[],"hazardType":"Flash Flood Warning","hazardKeys":["Flash Flood Warning|Baltimore City"],"key":"nws:flood.024510.1799409600000","requestKey":"https://api.weather.gov/alerts/active?status=actual&area=MD","isCanceled":false,"notification":{"id":"nws:flood.024510.1799409600000","severity":"severe"}}');
CREATE TABLE alert_providers (
    code TEXT PRIMARY KEY NOT NULL,
    last_ok INTEGER,
    last_error TEXT,
    request_key TEXT NOT NULL
  );
INSERT INTO alert_providers VALUES ('gdacs',NULL,'httpError','');
INSERT INTO alert_providers VALUES ('nws',1799409610000,NULL,'https://api.weather.gov/alerts/active?status=actual&area=MD');
CREATE TABLE alert_responses (
    provider TEXT NOT NULL,
    url TEXT NOT NULL,
    revision TEXT,
    etag TEXT,
    last_modified TEXT,
    body BLOB NOT NULL,
    PRIMARY KEY (provider, url)
  );
INSERT INTO alert_responses VALUES ('nws','https://api.weather.gov/alerts/active?status=actual&area=MD',NULL,NULL,NULL,X'7B2274797065223A2246656174757265436F6C6C656374696F6E222C226665617475726573223A5B7B226964223A2268747470733A2F2F6170692E776561746865722E676F762F616C657274732F666C6F6F642E3032343531302E31373939343039363030303030222C2274797065223A2246656174757265222C2267656F6D65747279223A6E756C6C2C2270726F70657274696573223A7B226964223A22666C6F6F642E3032343531302E31373939343039363030303030222C226172656144657363223A2242616C74696D6F72652043697479222C2267656F636F6465223A7B2253414D45223A5B22303234353130225D7D2C227265666572656E636573223A5B5D2C2273656E74223A22323032372D30312D30385431323A30303A30302B30303A3030222C22656666656374697665223A22323032372D30312D30385431323A30303A30302B30303A3030222C226F6E736574223A22323032372D30312D30385431323A30303A30302B30303A3030222C2265787069726573223A22323032372D30312D30385431323A33303A30302B30303A3030222C22656E6473223A22323032372D30312D30385431383A30303A30302B30303A3030222C22737461747573223A2241637475616C222C2273636F7065223A225075626C6963222C226D65737361676554797065223A22416C657274222C227365766572697479223A22536576657265222C226576656E74223A22466C61736820466C6F6F64205761726E696E67222C2273656E6465724E616D65223A224E57532042616C74696D6F7265204D442F57617368696E67746F6E204443222C22686561646C696E65223A22466C61736820466C6F6F64205761726E696E672069737375656420666F722042616C74696D6F72652043697479222C226465736372697074696F6E223A2256657279206865617679207261696E206973206D616B696E672073747265616D7320616E6420647261696E73206F766572666C6F772E204C6F7720726F6164732C20756E64657270617373657320616E6420626173656D656E74732061726520666C6F6F64696E672E222C22696E737472756374696F6E223A224D6F766520746F206869676865722067726F756E64206E6F772E20446F206E6F742077616C6B206F72206472697665207468726F75676820666C6F6F642077617465722E222C22726573706F6E7365223A2250726570617265222C22706172616D6574657273223A7B7D2C22776562223A22687474703A2F2F7777772E776561746865722E676F76227D7D5D7D');
