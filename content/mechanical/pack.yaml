title: Vehicles and machines
topic: mechanical
authority: UK Department for Transport, AAA, CPSC and CDC
version: 1.0.0
description: Crashes, breakdowns, flat tyres, dead batteries, generators and chainsaws.
