title: Water and food
topic: water-food
authority: EPA, CDC and FEMA
version: 1.0.0
description: Finding, treating and storing water, emergency toilets and safe food.
