/** In the format of `SYNONYMS`. A variant keeps its own term and also gains the broader one. */
export const BROADER_TERMS = `
snake: rattlesnake, rattler, copperhead, cottonmouth, adder, viper, cobra, mamba, krait, taipan, serpent
spider: black widow, recluse, tarantula, redback
insect: bee, wasp, hornet, yellow jacket, yellowjacket, ant, mosquito, horsefly, midge, flea, bedbug, chigger, centipede, bumblebee, gnat
animal: raccoon, fox, skunk, squirrel, monkey, coyote, rat, rodent, possum, wolf
dog: puppy, pitbull, pit bull, rottweiler, labrador, terrier, poodle, pooch, pup
cat: kitten
pet: hamster, parrot, guinea pig, ferret
livestock: cattle, cow, sheep, goat, pig, herd, poultry, hen, donkey, alpaca, pony
opioid: heroin, fentanyl, fent, oxycodone, oxy, oxycontin, percocet, perc, morphine, methadone, tramadol, codeine, vicodin, hydrocodone, dilaudid
chemical: acid, alkali, lye, solvent, caustic, corrosive, ammonia, paint thinner, turpentine, acetone
antiseptic: neosporin, bacitracin, savlon, dettol, betadine, peroxide, polysporin
electrolyte: gatorade, powerade, lucozade, pedialyte, dioralyte
drug: cocaine, meth, methamphetamine, ecstasy, mdma, ketamine, amphetamine, lsd, stimulant, sedative, hallucinogen, cannabis, marijuana
pill: xanax, valium, ambien, adderall, lisinopril, metformin, gabapentin, zoloft, prozac, lexapro, sertraline, melatonin, antidepressant, benzodiazepine
muscle: hamstring, groin, tendon
appliance: toaster, kettle, microwave, hairdryer, charger, lamp, washing machine
poison: methanol, cyanide, arsenic, strychnine, antifreeze, rubbing alcohol, lighter fluid, brake fluid
cleaner: detergent, dishwasher tablet, dishwasher pod, tide pod, laundry pod, washing liquid, windex, lysol, drano, fabric softener
pesticide: insecticide, herbicide, weedkiller, weed killer, fungicide, roundup, organophosphate
nut: peanut, cashew, walnut, almond, pistachio, hazelnut
shellfish: shrimp, prawn, crab, lobster
alcohol: vodka, whisky, whiskey, beer, wine, liquor, booze, tequila, drunk, intoxicated, inebriated, drunken
food: meat, egg, cheese, yogurt, yoghurt, leftovers, mayonnaise, mayo, groceries, beef, pork, sausage, sandwich, bread, popcorn, bacon
bone: femur, tibia, fibula, humerus, kneecap, collarbone, clavicle, pelvis, pelvic, rib
arm: forearm, elbow
leg: thigh, shin, calf
finger: thumb, fingertip, fingernail, pinky, knuckle
hand: palm
eye: eyeball, eyelid, cornea
nose: nostril, nasal
head: skull, forehead, scalp
tooth: molar, incisor
dust: sawdust, soot
bath: bathtub, tub
boat: kayak, canoe, dinghy, sailboat, yacht, raft
artery: carotid, femoral
blood: vein, venous, capillary
powertool: angle grinder, grinder, table saw, circular saw, lawnmower, lawn mower, mower, hedge trimmer, nail gun
knife: dagger, scissors, blade, machete, razor, axe, hatchet
`;
