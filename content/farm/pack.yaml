title: Farm
topic: farm
authority: OSHA, EPA, FEMA and university extension services
version: 1.0.0
description: Livestock, pesticides, tractors and grain bins.
