title: Legal and money (US)
topic: legal
authority: FEMA and USA.gov
version: 1.0.0
description: Disaster aid, insurance, lost documents, scams and renting in the United States.
