title: Medications
topic: medications
authority: NHS, FDA and US Drug Facts labels
version: 1.0.0
description: Safe doses of pain and allergy medicines, and keeping insulin without power.
