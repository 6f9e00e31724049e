/** Removed before phrases are matched, so "hit his head" and "hit head" are one phrase. */
export const FILLER_WORDS = `a an the my your his her its our their this that these those some any is are am was were be
  been being has have had having do does did will would shall should could can may might must very really just so quite
  still also even currently actually basically literally completely totally properly um uh er erm oh ok okay please pls
  plz s ll ve d re m him them it he she they i we you me us im hes shes theyre ive
  el la los las un una unos unas mi mis su sus tu se le les lo nos te esta estan estoy estamos es ha he muy ya`;

/** Removed after phrases are matched, so "pass out" can still be a phrase. */
export const STOP_WORDS = `about above across again against all along already although always among and another anybody
  anyone anything anyway around as at away because behind below beside between both but by down during each either else
  ever every everybody everyone everything anymore for from here herself himself how however if in into itself like many more most much
  myself neither nor now of off on once one only onto or other ourselves out over own per rather same since somebody
  someone something somehow sometimes such than themselves then there though through till to together too toward towards
  until up upon via versus vs what whats whatever when where whether which while whilst who whom whose why with within yes
  yet yourself get got gotten go going gone went goes doing done thing stuff kind sort way lot bit bunch maybe perhaps probably
  hi hey hello thanks thank sir god omg yeah supposed gonna wanna wondering person people etc
  al algo alguien ante aqui como con cual cuando cuanto cuanta cuantos cuantas de del debo debe donde e en eso este esto
  fue hace hacer hago hacemos hay mas mucho mucha o para pero por porque puedo puede que quien si tengo tiene tenemos
  tienen todo toda y yo ayuda favor creo acaba necesito persona pongo doy darle pasa`;

/** Words that fit any topic. They help to rank, but neither prove nor disprove that a guide answers. */
export const GENERIC_WORDS = `not baby toddler child teenager adult able accidentally act action activity add additional address adjust
  administer advice advise advisable affect after afternoon age ago ahead aid allow almost alone alternative amount answer
  appear apply approach appropriate area arrive ask assess assist associate attempt attention available avoid aware bad
  badly basic become before begin believe benefit best better big bring call came care careful carry case cause certain
  chance change check choose clear close come common complete concern condition consider contain continue contribute
  control correct correctly couple create critical crucial danger dangerous day deal decide describe detail determine
  develop differ difference different difficult direct directly doctor due early easy easily effect effective emergency
  encounter end enough ensure entire especially essential event exactly example expect experience explain extra factor far
  fast feel felt few field find fine first fix follow found four friend full further gave general gently give given good
  great guess guidance guide guideline half handle happen hard harm harmful hear heard help helpful high hold home hour
  huge hurry idea ideal ignore immediate immediately important improve include increase info information initial inside
  instead instruction involve issue keep kept key knew know large last late later lead learn least leave left less let
  level likely list little long look low made main maintain major make manage matter mean measure method middle mild mind
  minor minute moderate modify moment monitor morning move near nearby nearly necessary need never new next night nobody
  normal normally nothing notice number obvious occur offer often old option order outside part particular perform
  place plenty point possible possibly potential practice precaution prepare present pretty prevent primary priority
  problem procedure proceed process proper protect protocol provide purpose put question quick quickly reach read ready
  real reason receive recent recommend reduce refuse relate remain remedy remember remove repeatedly require respond
  response result right risk role rule safe safely safety said saw say scenario second see seek seem seen send serious
  set several severe show sign significant simple situation six slight slightly slowly small soon special specific
  start stay step stop straight strong sudden suddenly suffer suggest suitable support sure surround survive suspect sustain
  take taken talk technique tell ten think thought three five time tip today told tomorrow tonight took top treat tried try
  turn twice two type typical unable under understand unsure urgent use useful usual usually various visible wait want
  watch week well whole work worry worse worst wrong year yesterday young month rid old nohelp super piece physical universal individual
  optimal minimise minimize promptly weird strange heavily entirely suitable otherwise regular typically absolutely certainly
  definitely finally hardly obviously extremely fairly mostly constantly realise realize mention discuss sorry damn
  awful horrible terrible massive enormous crazy nasty harmless impossible ability capable function standard minimum
  maximum average similar previous prior earlier consequence circumstance challenge strategy principle sequence
  establish examine evaluate observe inspect verify confirm communicate intervention complication outcome implement
  utilise alleviate ease mitigate exacerbate aggravate worsen persist prolong adequate sufficient relevant vital
  safest quickest fastest easiest differently actual exact accurate focus throughout regarding despite toss downstairs
  lunch breakfast evening sunset weekend shit fuck unknown unfamiliar incident mishap improper symptomatic acute
  eventually gradually somewhat kinda characteristic approximately
  seven eight nine eleven twelve fifteen twenty thirty forty fifty sixty seventy eighty ninety hundred thousand dozen
  third fourth fifth monday tuesday wednesday thursday friday saturday sunday christmas thanksgiving halloween easter
  birthday party church office meant sent quit funny honestly stupid idiot somewhere anywhere nice`;

/** Topic words with a frequent sense that is no emergency. One alone is weak evidence. */
export const AMBIGUOUS_WORDS = `stroke shock burn fire choke fit tick bite sting cut break battery flat jump gas power water
  shelter signal cold heat hot freeze ice snow storm crash attack kit plan lost miss claim rent shake wave bug rash
  pressure strain fall trap stuck drop spare jack card phone light smoke oil food eat drink dog cat pet horse cow car engine
  heart head eye nose tooth back blood sugar temperature formula bottle milk rice price labour delivery deliver generator
  recovery position plant mushroom tree wind rain sun pad charge scam fraud insurance document passport licence id bag
  pack store family school tyre tractor toilet pipe chemical acid radiation nuclear snake spider bee chicken fridge money
  alarm sick stress scared drug medicine alcohol shot bone skin dead die kill sleep wound house room air ash pool swim
  weather tank pregnant birth cloth boil egg cable apartment clean cough urine hair shower wood gallon insect ant wasp knife electric muscle
  lightning volcano diabetes animal teach puncture hungry`;

/** Words that are seldom used outside an emergency. One alone is strong evidence. */
export const EMERGENCY_WORDS = `cpr aed heimlich epipen anaphylaxis tourniquet naloxone overdose hypothermia frostbite heatstroke
  heartattack cardiacarrest concussion nosebleed splint splinter sprain dislocation fracture hypoglycemia dehydration
  seizure unconscious carbonmonoxide suicide selfharm rabies sepsis jumpstart fema gobag antivenom foodpoisoning
  hyperventilate faint sunburn blister diarrhea paracetamol ibuprofen diphenhydramine cetirizine loratadine antihistamine
  firemaking asthma wound conscious choke spine casualty chestpain thunderclap`;

/** Words that mark a question as being about giving care or staying safe. */
export const CARE_WORDS = `treat firstaid casualty emergency disaster survive rescue rescuer doctor safe safety dangerous
  danger protect prepare precaution evacuate nohelp ambulance`;

/** Words that describe harm to a person. */
export const HARM_WORDS = `injury pain swell bleed blood wound unconscious dyspnea dizzy vomit trap collapse fall hit gasp
  numb limp floppy blue purple pale confused sleepy weak sweat scream jerk drool slur faint blister bruise stab swallow
  sting headache shiver wheeze spurt overdose amputate ablaze`;

export const BODY_WORDS = `head face eye ear nose mouth lip tongue throat neck shoulder chest stomach arm wrist hand finger
  thumb hip leg thigh knee ankle foot toe limb skin body muscle joint`;

/** Subjects that no guide covers. Each counts against a guide whose search terms lack it. */
export const OFF_TOPIC_WORDS = `song lyric sing sang singer album band music playlist movie film episode season actor actress
  character novel author poem wrote netflix tv trailer game gaming minecraft pokemon fortnite xbox playstation nintendo
  skyrim sims runescape roblox wii cheat quest boss unlock league team score championship nba nfl tennis golf chess guitar
  piano joke trivia horoscope recipe bake cake cookie sauce pasta pizza steak roast fry flavour restaurant reservation
  cocktail calorie carb diet workout gym fat nutrition account bill credit debit tax salary payday invest stock market
  bitcoin crypto economy inflation budget interest coupon buy sell cheap cost shopping amazon flight airline luggage
  visa vacation holiday ticket uber meeting calendar reminder remind timer email password wifi bluetooth laptop computer
  software app windows linux android iphone server database python java javascript php html css excel sql compiler
  browser website printer keyboard disk dvd cd usb file folder photoshop video download install translate spell synonym
  rhyme grammar essay homework math equation physics chemistry molecule atom element density history century war
  president capital population invent discover famous biggest largest tallest deadliest record planet species habitat
  evolve myth bible dream tattoo makeup acne dye fashion wedding date employee resume interview career mileage mpg
  transmission brake clutch alternator forecast traffic cancer chemotherapy cholesterol thyroid arthritis herpes hiv std
  covid vaccine period contraceptive antidepressant antibiotic amoxicillin prednisone steroid metformin statin vitamin
  supplement uti urinary yeast sinus strep eczema adhd dementia ailment relationship melatonin science algorithm debt gift surgery therapy grow breed train paint decorate
  draw craft sew knit origami poster costume logo emoji meme slogan idiom metaphor quote poetry story chapter plot theme
  comic cartoon anime manga villain superhero batman marvel disney wizard witch vampire zombie dragon demon magic sword
  monster alien robot cast series drama comedy opera jazz rap concert dance theatre museum art celebrity award prize
  tournament champion player coach win winner poker casino lottery bet wrestling politics election vote king queen empire
  ancient medieval revolution culture religion philosophy theory society geology geography biology astronomy zodiac
  symbolise symbolize adjective noun verb plural antonym sentence language exam lesson scholarship experiment project
  marketing profit customer salesman auction ebay subscription refund dessert salad pancake burger potato
  tomato onion dough marinate ingredient menu patio lawn fertiliser fertilizer aquarium stain fabric
  leather jeans haircut beard tan pimple wart dandruff wrinkle hiccups constipation haemorrhoids
  hemorrhoids insomnia shingles lupus gout psoriasis fibromyalgia menopause ovulation fertility erectile viagra ozempic
  omeprazole azithromycin doxycycline levothyroxine ubuntu git github api array variable script plugin wordpress pixel
  cpu gpu router modem ipad macbook headphones camera youtube facebook instagram tiktok spotify google gasket
  carburetor carburettor solenoid horsepower torque colour color measles mumps hepatitis tuberculosis bronchitis pneumonia
  osteoporosis tumour tumor colic sciatica fungus dictionary kindergarten diploma photography manicure`;
