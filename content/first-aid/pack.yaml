title: First aid
topic: first-aid
authority: American Heart Association, NHS and CDC
version: 1.0.0
description: CPR, choking, bleeding, burns and other injuries and sudden illnesses.
