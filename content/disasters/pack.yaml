title: Disasters
topic: disasters
authority: FEMA, US National Weather Service and CDC
version: 1.0.0
description: Earthquakes, floods, storms, fires, and chemical or radiation emergencies.
