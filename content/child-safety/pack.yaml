title: Child safety
topic: child-safety
authority: NHS, CDC and National Capital Poison Center
version: 1.0.0
description: Fever, swallowed batteries, feeding a baby, and frightened or missing children.
