/**
 * One line a concept: `replacement: variant, variant`. Guides and questions are rewritten alike.
 * The longest variant wins. Inflections and filler words need not be listed.
 */
export const SYNONYMS = `
not: no, cannot, couldnt, wouldnt, shouldnt, without, unable to, lack of, not choking, not drowning, no fever, not fever, without fever
apnea: not breathing, stop breathing, quit breathing, no longer breathing, no breathing, nonbreathing, non breathing, breathing stopped, not moving or breathing, not taking breaths, no sign of breathing, no sign of life, respiratory arrest, agonal, no pulse, not pulse, cannot find pulse, cannot feel pulse, without pulse, pulseless, no heartbeat, heart stopped, heart not beating, lifeless
unconscious apnea: not responding or breathing, not breathing or responding, not conscious or breathing, not awake or breathing, not waking or breathing
dyspnea: cannot breathe, unable to breathe, trouble breathing, difficulty breathing, difficulty in breathing, breathing difficulty, breathing problem, struggling to breathe, struggling for breath, hard to breathe, hardly breathe, barely breathe, short of breath, shortness of breath, out of breath, breathless, cannot catch breath, cannot get air, not getting air, cannot get enough air, gasping for air, fighting for breath, hard time breathing, laboured breathing
unconscious: unresponsive, non responsive, nonresponsive, not responsive, not responding, no response, stop responding, not conscious, not awake, lost consciousness, lose consciousness, loss of consciousness, not wake, cannot wake, not waking, out cold, comatose, not come round, not coming round, not get up or respond, nothing happens when shake, not get to open eyes, cannot get to open eyes, cannot get to wake, cannot rouse, not reacting, cannot get response, not stir, nothing wakes, not waking up
conscious: responsive, awake, not unconscious, not lose consciousness, not pass out
breathe: not stop breathing
unconscious breathe: breathing again, started breathing
gasp: breathing strangely, breathing funny, breathing weird, breathing oddly, breathing wrong, breathing abnormally, abnormal breathing, irregular breathing
cavein building: building collapse, collapsed building, house collapse, collapsed house, roof collapse, ceiling collapse, wall collapse
faint: pass out, black out, syncope, keel over, swoon
dizzy: lightheaded, light headed, woozy, giddy
cpr: cardiopulmonary resuscitation, resuscitate, resuscitation, c p r, see pr
cpr compression: chest compression, during compression, push on chest, pump chest, heart massage
cpr rescuebreath: mouth to mouth, rescue breath, kiss of life, artificial respiration, artificial ventilation, mouth to nose
cardiacarrest: cardiac arrest
aed: defibrillator, defibulator, defib, defibrillation, automated external defibrillator
heartattack: heart attack, myocardial infarction, cardiac event
heatstroke heat: heat stroke, sunstroke, sun stroke, heatstroke
heatwave heat: heat wave, heatwave
panic: panic attack, panicked, panicking, anxiety attack, freak out
anxiety: anxious, nervous
scared: afraid, frightened, terrified, fear, petrified
seizure: convulsion, convulse, seize, fitting, convulsive
epilepsy: epileptic
diabetes: diabetic
hypoglycemia sugar: low blood sugar, hypoglycaemia, hypoglycemia, hypoglycemic, hypoglycaemic, hypo, low sugar, low glucose, low blood glucose, blood sugar low, sugar low
high sugar: hyperglycemia, hyperglycaemia
sugar diabetes: blood sugar, blood glucose
asthma: asthmatic
allergy: allergic, allergen
anaphylaxis: anaphylactic, anaphylactic shock
epipen: epi pen, epinephrine, adrenaline, auto injector, autoinjector
naloxone: narcan
opioid: opiate, narcotic
overdose: od, oded, over dose
bleed: bled, haemorrhage, hemorrhage, blood loss, lose blood, loss of blood, bloody
blood bleed: much blood, lot of blood, blood everywhere, blood all over, covered in blood, blood pouring, pouring blood, blood not stop
blood bleed spurt: blood shooting, blood spurting, blood squirting, blood gushing, blood spraying, blood pumping
nosebleed nose bleed: nosebleed, nose bleed, bloody nose, bleeding nose, bleeding from nose, epistaxis
tourniquet: turniket, tornaquet
vomit: throw up, threw up, thrown up, puke, barf, spew, emesis, retch, cannot keep anything down, cannot keep water down, cannot keep food down, cannot keep fluids down
nausea: nauseous, nauseated, queasy
diarrhea: diarrhoea, loose motion, loose stool
stomach: tummy, belly, abdomen, abdominal, gut
poo: poop, faeces, feces, stool, excrement
urine: pee, peed, urinate, wee
pain: hurt, ache, painful, sore, agony
injury: injure
swell: swollen, ballooned up, puffy, puffed up, puffing up, inflamed, inflammation
break: broke, broken, snapped, busted
breakdown: broke down, broken down, break down
fracture break bone: fracture
bite: bit by, bitten, bit, nipped
little: little bit
sting: stung
snake bite: snakebite
burn: burnt, scald, scorch
sunburn: sun burn, sunburnt
frostbite: frost bite, frost nip, frostbitten, frost bitten, frostnip
hypothermia: hypothermic
freeze: froze, frozen
fall: fell, fallen, tumble, slip, trip over, wipe out, faceplant
sleep: fall asleep, fell asleep, asleep, slept, nap, doze
slide: slid, skid
wake: woke, woken
blow: blew, blown
dig: dug
tear: tore, torn
drive: drove, driven
sweep: swept
bend: bent
hide: hid, hidden
throw: threw, thrown
hang: hung, dangle
spill: spilt
scream: shriek, yell
chew: gnaw, nibble
piece: chunk
rash: blotch, blotchy, splotch, splotchy
ooze: weepy, seep
pus: gunk
police: sheriff, deputy, cop, trooper
aircon: air conditioning, air conditioner, air con, ac
hit: whack, smack, bash, bonk, slam
splash: splatter, spatter
rinse: irrigate, wash out, flush out
stab: knifed
gunshot: gun shot, got shot
outside: outdoors
inside: indoors
nitroglycerin: nitro, nitroglycerine
superglue: super glue
electric voltage: volt, voltage
stove: hob, cooker, burner, stovetop
pan: skillet, saucepan, wok
needle: syringe
spurt: squirt, gush
jerk: flail, thrash, flop around
stumble: stagger
blue: weird color, weird colour, funny color, funny colour, turning colors, turning colours, bluish, cyanosis, cyanotic
pale: ashen, pallor
droop: sag, lopsided, droopy
paralysis: paralysed, paralyzed
immobilise: immobilize, immobilization, immobilisation, stabilise, stabilize
elevate: raise
manoeuvre: maneuver
jewellery: jewelry
centre: center
litre: liter
headache: head ache
speak: speech, spoke
not speak: cannot talk, unable to talk, not able to talk
die: dying, died
extinguisher extinguish: extinguisher
contraceptive: birth control, morning after pill
bloodpressure: blood pressure, hypertension
ailment: sleep apnea, sleep apnoea, common cold, cold sore, head cold, runny nose, stuffy nose, sore throat, pink eye, ear infection, athlete foot, kidney stone, hair loss, hair falling out
toddler child: toddler, preschooler
teenager adult: teenager, teen
wheeze: wheezy
itch: itchy
dive: dove
gibberish: babble, garbled, word salad, jibberish
crooked: wonky, misshapen, deformed
moan: groan
choke: down wrong way, down wrong pipe, down wrong hole
foreign eye: something in eye, something stuck in eye, something out of eye, something flew in eye, something flew into eye
birth baby: gave birth, give birth, given birth, childbirth, deliver baby
firemaking fire: make fire, build fire, light fire, to start fire, how start fire, fire starting, fire lighting, get fire going
amount: how much, how many
perperson: per person
labour baby: baby coming, having baby now, having baby right now
concussion: knocked out cold
missing child: lost child, lost kid, lost son, lost daughter, lost toddler, child gone missing
runover car: run over by, got run over, ran over by
runover: run over
inject drug: shot up, shooting up
nowater water: no water, without water, ran out of water, run out of water, need water, nothing to drink
face: facial
beach: seaside, seashore, seafront, beachfront, shoreline
coast: coastal, coastline
hillside: mountainside
phone: cellphone, telephone, smartphone
plane: airplane, aeroplane
helicopter: chopper, copter
toilet: restroom, washroom, lavatory, commode, outhouse
curtain: drapes
clothes: garment, pajamas, pyjamas
sweat: perspiration, perspire, sweaty
snow: snowy, snowfall
smoke: smoky
rain: rainy, rainfall, rainstorm, downpour
cold: frigid, chilly
wet: soggy, drenched, sopping
windpipe: trachea
breathe: respiration, respiratory
not move: motionless
tap: faucet
dizzy: vertigo
disaster: catastrophe, natural disaster, calamity
find: locate
stick: protrude
foam: froth
clutch: grip, grasp
unreachable: not answering phone, not answering messages, not answering texts, not answering calls
unconscious: not answering, not keep awake, cannot keep awake
graze: skinned knee, skinned elbow
leanto shelter: make lean to, build lean to
chestpain pain: chest pain, pain in chest, chest hurts
thunderclap: worst headache, sudden severe headache, thunderclap headache
drunk alcohol: drank too much, too much to drink
swallow pill: got into medicine, got into pills, got into meds, got into medication, got into tablets
lightningstrike lightning: struck by lightning, hit by lightning, struck by lightening, hit by lightening
postpartum: post partum, after giving birth, after birth, after delivery
ruined: lost everything
relationship: break up, broke up, breakup
swallow: ingest, ingestion, gulp
eat: ate, eaten, consume
drink: drank
drink safe: drinkable, potable
inhale: breathe in, to not breathe, inhalation
poison: toxic, toxin, toxicity
venom: venomous, envenomation
foodpoisoning: food poisoning, foodborne illness
carbonmonoxide: carbon monoxide, co, monoxide, c o
tooth: teeth, dental
tooth pain: toothache
foot: feet
spine: spinal, backbone, vertebra
cut: laceration, lacerate, gash, slice, slash
graze: scrape, abrasion
bandage: dressing, gauze, band aid, bandaid
stuck: lodged, embedded, wedged
trap: pinned, entrapment
shake: shook, tremble, shaky
confused: disoriented, disorientated, delirious, incoherent, not making sense, making no sense, muddled, befuddled, loopy
sleepy: drowsy, lethargic, groggy
electric: electrical, electricity
electric shock: electrocute, electrocution, zapped, got shocked, get shocked, shocked by
outlet: socket
powerline: power line, power cable, overhead line, electric line, powerline
outage power: power outage, power cut, blackout, power failure, power out, power went out, power goes out, power gone, power off, power went off, no power, without power, no electricity, without electricity, lost power, lose power, power loss, electricity out, electricity goes out, electricity off, electricity goes off, power goes off, lights go out, electricity went out, lights out, lights went out, outage, powercut
fridge: refrigerator, refrigerate, refrigeration
purify: disinfect, sterilise, sterilize, purification, sanitise, sanitize
sanitiser: sanitizer
seawater water: sea water, salt water, ocean water, saltwater, seawater
rain water: rainwater
flood water: floodwater
earthquake: quake, earth quake, seismic
tsunami: sunami, tidal wave
tornado: twister, tornadoes
volcano: volcanic, volcanoes
hurricane: typhoon, cyclone
landslide: mudslide, land slide, mud slide, landslip, rockslide, rock slide
wildfire fire: wildfire, wild fire, forest fire, bushfire, bush fire, brush fire, grass fire
campfire fire: campfire, camp fire, bonfire
ablaze fire: on fire, in flames, catch fire, caught fire, caught on fire, catch on fire, ablaze, alight
fire: flame, blaze
lightning: lightening
thunder storm: thunderstorm
snow storm: snowstorm
strike: struck
sink: sank, sunk
mould: mold, mouldy, moldy, mildew
tyre: tire, tires
grey: gray
labour: labor
licence: license
sulphur: sulfur
smell: odour, odor, stink, smelt
torch: flashlight
petrol: gasoline
nappy: diaper
cot: crib, bassinet
car: vehicle, automobile, truck, van, suv
highway: motorway, freeway, interstate
motorcycle: motorbike, motorcyclist
crash: collision, collide, wreck
jumpstart: jump start, jump starter
jumpstart cable: jumper cable, jump lead, booster cable
chainsaw: chain saw
shutoff: shut off, turn off, switch off, shut down
extinguish: put out, douse
house: household
apartment: condo
woods: forest, wilderness, backcountry, jungle, woodland, in wild
sea: ocean
stream: creek, brook
rubble: wreckage
fema: fee ma
tenant: renter
document: paperwork, papers
id: ids, identification
medicine: medication, meds
pill: tablet, capsule
dose: dosage
maximum: max
painkiller: pain killer, pain reliever, pain relief, analgesic, pain medicine, pain medication, pain meds
paracetamol: acetaminophen, tylenol, panadol, calpol
ibuprofen: advil, motrin, nurofen, brufen
naproxen: aleve, naproxen sodium
diphenhydramine: benadryl
cetirizine: zyrtec
loratadine: claritin, clarityn
antihistamine: anti histamine
hayfever: hay fever
fever: feverish, febrile, pyrexia, high temperature, burning up, running temperature
temperature: temp
suicide: suicidal, kill myself, kill himself, kill herself, kill themselves, end life, end all, take own life, want to die, wanna die, not want to live, not want to alive, not want to exist, cannot take anymore, hang myself, hang himself, hang herself, better off dead, done with life, nobody miss, better off without, cannot go on, not want to here, not want here, ending things, want all to stop, want all to end, unalive, kms
selfharm: self harm, to hurt myself, about hurting myself, of hurting myself, to hurt himself, to hurt herself, harm myself, harm herself, harm himself
hotdog: hot dog
gobag kit: go bag, grab bag, bug out bag, bugout bag
firstaid: first aid, first aider, first responder
casualty: victim, patient
treat: treatment, cure, heal, relieve, soothe
sign: symptom, recognise, recognize, identify, indicate, indicator, indication, tell if, know if, tell whether, know whether, tell when, know when, warning sign, diagnose, distinguish, differentiate, tell difference, detect, determine if, assess if, check if
avoid: what not to, mistake
doctor: hospital, medical help, medical attention, medical care, medical advice, medical assistance, professional help, emergency room, urgent care, gp, emergency services, 911, 999, 112, physician
nohelp: no doctor, no hospital, no ambulance, no help, cannot get to hospital, cannot get to doctor, cannot get help, cannot reach doctor, help cannot come, help not coming, help hours away, far from help, without doctor, help delayed, help not available, ambulance cannot come, without medical help
prepare: preparation, preparedness, prep, get ready
prevent: prevention
survive: survival
evacuate: evac
severe: severely
baby: infant, newborn, new born, neonate
child: children, kid, son, daughter, boy, girl, paediatric, pediatric, grandson, granddaughter, childs, kiddo, nephew, niece, youngster
adult: grown up, grown man, grown woman, man, woman, men, women, husband, wife, dad, father, mum, mom, mother, grandma, grandpa, grandmother, grandfather, grandad, granny, nan, nana, gran, gramps, daddy, mommy, mummy, hubby, spouse, fiance, fiancee, uncle, aunt, guy, lady, boyfriend, girlfriend
friend: buddy, mate, partner, coworker, co worker, colleague, neighbour, neighbor, roommate, brother, sister, cousin, companion, stranger, bystander
elderly: senior, older person, old person, older adult
`;
