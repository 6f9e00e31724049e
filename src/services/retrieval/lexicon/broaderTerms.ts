/** In the format of `SYNONYMS`. A variant keeps its own term and also gains the broader one. */
export const BROADER_TERMS = `
snake: rattlesnake, rattler, copperhead, cottonmouth, adder, viper, cobra, mamba, krait, taipan, serpent
spider: black widow, recluse, tarantula, redback
insect: bee, wasp, hornet, yellow jacket, yellowjacket, ant, mosquito, horsefly, midge, flea, bedbug, chigger, centipede, bumblebee, gnat
animal: raccoon, fox, skunk, squirrel, monkey, coyote, bobcat, chipmunk, rat, rodent, possum, wolf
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
ball: baseball, softball, puck
bike: bicycle, scooter, skateboard
heat: sweltering, stifling, scorcher
height: ladder, balcony, scaffold, scaffolding, stairs, staircase, bunk, cliff, treehouse, monkey bars, climbing frame
floor: tile, pavement, sidewalk, asphalt, tarmac, curb, kerb
furniture: sofa, couch, dresser, wardrobe, bookcase, bookshelf, recliner
lake: reservoir, quarry, lagoon, loch
river: canal, bayou
sea: surf, reef
toy: lego, bead, marble
sweet: candy, lollipop, jawbreaker, marshmallow
plant: vine, shrub, houseplant, weeds
crop: orchard, vineyard, greenhouse
anticoagulant: warfarin, coumadin, eliquis, apixaban, xarelto, blood thinner
diabetes: dexcom, glucometer, cgm
insulin: humalog, novolog, lantus, levemir, tresiba
muscle: hamstring, groin, tendon
appliance: toaster, kettle, microwave, hairdryer, charger, lamp, washing machine
poison: methanol, cyanide, arsenic, strychnine, antifreeze, rubbing alcohol, lighter fluid, brake fluid
cleaner: detergent, dishwasher tablet, dishwasher pod, tide pod, laundry pod, washing liquid, windex, lysol, drano, fabuloso, pine sol, descaler, fabric softener
pesticide: insecticide, herbicide, weedkiller, weed killer, bug killer, insect killer, fungicide, roundup, organophosphate
nut: peanut, cashew, walnut, almond, pistachio, hazelnut, pecan, macadamia, nutella
shellfish: shrimp, prawn, crab, lobster, oyster, mussel, clam, scallop
alcohol: vodka, whisky, whiskey, beer, wine, liquor, booze, tequila, drunk, intoxicated, inebriated, drunken
food: meat, egg, cheese, yogurt, yoghurt, leftovers, mayonnaise, mayo, groceries, beef, pork, sausage, sandwich, bread, popcorn, bacon, turkey, meatball, nugget, pretzel, cracker, carrot, banana, grape, snack, sushi, casserole
bone: femur, tibia, fibula, humerus, kneecap, collarbone, clavicle, pelvis, pelvic, rib
arm: forearm, elbow
leg: thigh, shin, calf
finger: thumb, fingertip, fingernail, pinky, knuckle
hand: palm
eye: eyeball, eyelid, cornea
nose: nostril, nasal
head: skull, forehead, scalp, temple
tooth: molar, incisor
dust: sawdust, soot
bath: bathtub, tub
boat: kayak, canoe, dinghy, sailboat, yacht, raft
artery: carotid, femoral
blood: vein, venous, capillary
powertool: angle grinder, grinder, table saw, circular saw, lawnmower, lawn mower, mower, hedge trimmer, nail gun
knife: dagger, scissors, blade, machete, razor, axe, hatchet
`;
