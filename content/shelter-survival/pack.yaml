title: Shelter and survival
topic: shelter-survival
authority: CDC, FEMA, rescue teams and a US Army manual
version: 1.0.0
description: Sheltering indoors or out, making fire, signalling and being lost.
