title: Preparation and evacuation
topic: preparation
authority: FEMA and CDC
version: 1.0.0
description: Kits, family plans, leaving home, pets, power cuts and gas leaks.
