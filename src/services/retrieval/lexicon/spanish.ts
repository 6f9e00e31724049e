/** Spanish words by their English concept, in the format of `SYNONYMS`, without accents. */
export const SPANISH_SYNONYMS = `
not: sin, ni, no puede, no puedo, no tengo, no hay, no tiene
apnea: no respira, no respirando, dejo de respirar, sin respirar, sin pulso, no tiene pulso, ni respira
dyspnea: no puede respirar, no puedo respirar, falta aire, falta de aire, cuesta respirar, dificultad para respirar
breathe: respira, respirar, respirando, respiracion
unconscious: inconsciente, no responde, no despierta, no reacciona, sin conocimiento
faint: desmayo, desmayar, desmayado, desmayada, desmaya
dizzy: mareo, mareado, mareada
cpr: rcp, reanimacion, reanimar
cardiacarrest: paro cardiaco
aed: desfibrilador
choke: atraganta, atragantado, atragantada, atragantando, atraganto, atragantamiento, asfixia, asfixiando, atoro
drown: ahogado, ahogada, ahogamiento, ahogo
ahoga: ahogando
heartattack: infarto, ataque al corazon, ataque cardiaco
stroke: derrame cerebral, ictus, embolia, acv
heatstroke heat: golpe de calor, insolacion
seizure: convulsiones, convulsionando, convulsiona, ataque epileptico
panic: panico, ataque de panico, ataque de ansiedad
anxiety: ansiedad
scared: miedo, asustado, asustada
sugar: azucar, glucosa
diabetes: diabetico, diabetica
asthma: asma, asmatico
allergy: alergia, alergica, alergico
overdose: sobredosis
bleed: sangra, sangrando, sangrado, sangrar, hemorragia, desangra, desangrando
blood: sangre
wound: herida
cut: corte, corto, cortada, cortadura
infect: infectada, infectado, infeccion, infecto
burn: quemadura, queme, quemo, quemado, quemada, quema
break: roto, rota, rompio, rompi, quebro, quebre, quebrado, quebrada
fracture break bone: fractura, fracturo
sprain: esguince, torci, torcio, torcedura, doble tobillo
hit: golpe, golpeo, pego, pegue, golpee
fall: cayo, cai, caida, caido, cayendo
bite: mordio, mordedura, mordida, muerde, mordido
sting: pico, picadura, picaron, piquete
swallow: trago, trague, tragado, ingirio
drink: beber, bebio, tomo
take: tomar, tome
eat: comio, comer, comiendo, comi
poison: veneno, venenoso, venenosa, envenenado, envenenamiento, intoxicacion, intoxicado
vomit: vomito, vomita, vomitando, vomitar
diarrhea: diarrea
dehydration: deshidratacion, deshidratado, deshidratada
fever: fiebre, calentura
pain: dolor, duele, duelen
swell: hinchado, hinchada, hincho, hinchazon, hinchando, inflamado
shake: tiembla, temblando, temblar
head: cabeza
eye: ojo
nose: nariz
tooth: diente, muela
mouth: boca
face: cara
lip: labio
throat: garganta
neck: cuello
back: espalda
chest: pecho
heart: corazon
arm: brazo
hand: mano
finger: dedo
leg: pierna
ankle: tobillo
knee: rodilla
wrist: muneca
bone: hueso
skin: piel
stomach: estomago, barriga, panza
snake: serpiente, vibora, culebra
spider: arana
scorpion: alacran, escorpion
bee insect: abeja, avispa
tick: garrapata
jellyfish: medusa
dog: perro, perra, perrito
cat: gato, gata
pet: mascota
livestock: ganado, vaca
horse: caballo
baby: bebe, bebito, bebita, lactante, recien nacido, recien nacida
child: nino, nina, hijo, hija, nene, nena, nieto, nieta
adult: adulto, esposo, esposa, marido, papa, mama, padre, madre, abuelo, abuela, hombre, mujer, senor, senora
friend: amigo, amiga, hermano, hermana, vecino, vecina
pregnant: embarazada, embarazo
birth: parto, dar luz, dando luz
suicide: suicidio, suicidar, suicidarme, suicidarse, suicida, quiero morir, quiere morir, matarme, matarse, quiero matar, quiere matar, quitarme vida, quitarse vida
medicine: medicina, medicamento
pill: pastilla
dose: dosis
ibuprofen: ibuprofeno
insulin: insulina
pesticide: pesticida, plaguicida, insecticida, herbicida
bleach: cloro, lejia, lavandina
water: agua
boil: hervir, hirviendo, hiervo
purify: purificar, purifico, potabilizar, desinfectar, desinfecto
store: guardar, almacenar, guardo
food: comida, alimento
meat food: carne
piece: pedazo, trozo
blue: morado, morada, azul
speak: hablar, habla
pull: sacamos, saque, sacaron
firemaking fire: hacer fuego, encender fuego, hago fuego
missing child: nino perdido, nina perdida, perdio hijo, perdio hija
chestpain pain: dolor de pecho, dolor en pecho, duele pecho, duele mucho pecho
move: mover, mueve
side: lado
mouth droop: boca torcida, torcio boca, boca chueca
oil: aceite
hot: caliente
knife: cuchillo
kitchen: cocina
stove: estufa
roof: techo
ladder: escalera
sweat: suda, sudando, sudor
confused: confundido, confundida
stuck: atorado, atorada, atascado
coin: moneda
start: arranca, arrancar
high: alta, alto
low: baja
severe: grave, fuerte
deep: profunda, profundo
rash: sarpullido
road: carretera, calle
time: tiempo
want: quiero, quiere
ablaze fire: quemando, incendiando, en llamas, prendio fuego
fridge: refrigerador, nevera, refri, heladera
fire: fuego, incendio
wildfire fire: incendio forestal
smoke: humo
smell: huele, olor
leak: fuga
earthquake: terremoto, sismo, temblor
flood: inundacion, inundaciones, inundado, inundada, inundando, inundo
hurricane: huracan, ciclon
storm: tormenta
lightning: rayo, relampago
volcano: volcan
ash: ceniza
snow: nieve
cold: frio
heat: calor
outage power: apagon, fue luz, sin luz, no hay luz, corte de luz, sin electricidad
electric shock: electrocuto, electrocutado, descarga electrica, dio corriente, dio toques
generator: generador
trap: atrapado, atrapada
rubble: escombro
lost: perdido, perdida, perdi, perdimos, perdio
woods: bosque
mountain: montana
river: rio
pool: piscina, alberca
house: casa
car: carro, coche, camioneta, vehiculo
crash: chocamos, chocaron
accident: accidente
tyre: llanta, neumatico, rueda
flat: poncho llanta, ponchada, pinchada, pinchazo, pincho
battery: bateria, pila
shelter: refugio, albergue
evacuate: evacuar, evacuacion
emergency: emergencia
disaster: desastre
document: documento, papeles
landlord: casero, arrendador
rent: renta, alquiler
scam: estafa, estafaron
sign: sintoma, como saber si, como si
doctor: medico
treat: tratar, curar, curo, tratamiento
firstaid: primeros auxilios
prepare: preparar, prepararme, prepararse, preparo
before: antes
after: despues
use: usar, uso
`;
