// Each entry has the `phrase` that a canned scene uses, and the `keywords` that select it in a
// free-form scene, where the first match wins. No phrase contains another of its vocabulary.
import { mapValues } from 'es-toolkit';

function createVocabulary(entries) {
  return mapValues(entries, ([phrase, keywords]) => ({
    phrase,
    keywords: keywords && new RegExp(`\\b(?:${keywords})`, 'i'),
  }));
}

export const BACKDROPS = createVocabulary({
  cockpit: ['The cockpit of a rocket', 'cockpit|spaceship|control panel'],
  'alien-planet': ['A purple alien planet', 'alien|planet|mars\\b|crater'],
  space: ['Outer space', 'space\\b|orbit|asteroid|galaxy'],
  cloudscape: ['Pillowy clouds under a sleepy moon', 'dream|moon\\b'],
  'ramen-shop': ['A tiny ramen shop at night', 'ramen|restaurant|diner\\b|sushi'],
  'neon-alley': ['A neon-lit alley', 'alley|neon|tokyo'],
  'school-roof': ['A school roof at dusk', 'school roof'],
  'night-rooftop': ['A rooftop at night', 'roof'],
  kitchen: ['A bright kitchen', 'kitchen|cook|bak(?:e|ing)|fridge|oven'],
  bedroom: ['A snug bedroom', 'bed(?:room|time)?\\b'],
  party: ['A hall full of balloons', 'party|birthday|wedding'],
  'living-room': ['A cozy living room', 'living room|sofa|couch|home\\b|house\\b|apartment'],
  'break-room': ['An office break room', 'break room|coffee machine|meeting|whiteboard'],
  'evening-office': ['An office at sunset'],
  office: ['An open-plan office', 'office|desk|laborator'],
  forecourt: ['A forecourt at sunset', 'forecourt|parking|station'],
  school: ['A school among cherry blossoms', 'school|class|campus'],
  festival: ['A festival stage at night', 'festival|stage\\b|concert|firework|stadium'],
  temple: ['A vine-covered stone temple', 'temple|ruin|pyramid|cave\\b'],
  jungle: ['A jungle rope bridge', 'jungle|waterfall|safari|zoo\\b'],
  'sea-cliff': ['A sea cliff under the stars', 'cliff|lighthouse'],
  beach: ['A beach at sunset', 'beach|sea\\b|ocean|island|surf|pirate|pool\\b'],
  cottage: ['A cottage below a castle', 'cottage|castle|village|kingdom'],
  'storm-peak': ['A stormy mountain peak', 'storm|peak|volcano'],
  campsite: ['A campsite at night', 'camp|tent\\b'],
  forest: ['A deep forest', 'forest|woods'],
  mountains: ['A mountain meadow', 'mountain|hik(?:e|ing)|ski(?:s|ing)?\\b|alp'],
  'country-road': ['A winding country road', 'road|farm|countryside|field'],
  'city-sky': ['High above a city', 'skyline|above the city'],
  'street-wall': ['A graffiti wall', 'graffiti|skate'],
  city: ['A city of skyscrapers', 'city|skyscraper|downtown'],
  town: ['A street in a cheerful town', 'town|street|market|shop'],
  park: ['A sunny park', 'park\\b|garden|picnic'],
  burst: ['A burst of colored rays'],
});

export const POSES = createVocabulary({
  run: ['runs', 'run|sprint|chas|dash|rac(?:e|ing)|flee'],
  jump: ['leaps into the air', 'jump|leap|pounc|bounc'],
  fly: ['flies', 'fl(?:y|ies)|soar|float'],
  fall: ['topples over', 'fall|trip(?:s|ping)|slip|tumbl|toppl|crash'],
  sneak: ['tiptoes', 'sneak|tiptoe|creep|crouch'],
  dance: ['dances', 'danc|sing|twirl'],
  cheer: ['throws both arms up', 'cheer|celebrat|triumph'],
  panic: ['clutches both cheeks', 'panic|scream|horrif'],
  point: ['points', 'point|accus'],
  wave: ['waves', 'wav(?:e|ing)|greet'],
  shrug: ['shrugs', 'shrug'],
  think: ['ponders with a hand on the chin', 'think|ponder|stud(?:y|ies)|examin|inspect'],
  hero: ['poses with hands on hips', 'hips|heroic|proud'],
  hug: ['reaches out for a hug', 'hug|embrac|cuddl'],
  reach: ['stretches upwards', 'reach|stretch|climb|catch'],
  present: ['holds out one hand', 'present|offer|show'],
  carry: ['keeps both hands in front', 'carr(?:y|ies)|read|eat'],
  walk: ['walks', 'walk|stroll|march|hik(?:e|ing)'],
  slump: ['slumps', 'slump|exhaust|defeat'],
  stand: ['stands'],
});

export const REACTIONS = createVocabulary({
  scream: ['screaming', 'scream|panic|terrif|horr|yell|shout'],
  shock: ['gasping', 'gasp|shock|surpris|astonish|wide-eyed|stunned'],
  laugh: ['laughing', 'laugh|giggl|cheer|delight'],
  angry: ['fuming', 'angr|furious|fum(?:e|ing)|glar'],
  cry: ['weeping', 'cr(?:y|ies)|tear|sob|weep|sad'],
  nervous: ['sweating nervously', 'nervous|sweat|worr|anxious|guilt'],
  sly: ['with narrowed, scheming eyes', 'sly|smug|schem|suspicio|smirk|mischiev'],
  deadpan: ['unimpressed', 'unimpress|bored|deadpan|annoy'],
  determined: ['determined', 'determin|focus|brave'],
  confused: ['puzzled', 'confus|puzzl|lost\\b|baffl'],
  idea: ['struck by an idea', 'idea|realis|realiz'],
  love: ['in love', 'lov(?:e|ing)|ador'],
  starstruck: ['starry-eyed', 'amaz|awe\\b|excit|marvel'],
  dizzy: ['seeing stars', 'dizz|dazed'],
  innocent: ['looking angelic', 'innocen|angel'],
  cool: ['wearing dark shades', 'sunglasses|cool\\b'],
  asleep: ['fast asleep', 'sleep|asleep|snor|doz(?:e|ing)|nap(?:s|ping)?\\b'],
  happy: ['beaming', 'smil|happ|grin|beam'],
});

/** What hides the subjects' legs. */
export const FOREGROUNDS = createVocabulary({
  car: ['They ride in a small convertible', 'driv(?:e|ing)|in (?:a|the|their) car\\b'],
  van: ['They ride in a camper van', 'van\\b|camper'],
  boat: ['They sit in a rowing boat', 'in (?:a|the|their) (?:boat|canoe)|row(?:s|ing)\\b'],
  bed: ['They are tucked under a quilt', 'in bed|quilt|duvet'],
  table: ['They are behind a table', 'table\\b|counter\\b'],
  bushes: ['They peek over bushes', 'bush|hid(?:e|ing)'],
  foam: ['They are waist-deep in foam', 'foam|bath'],
  water: ['They are waist-deep in water', 'swim|flood|wad(?:e|ing)'],
});

export const EFFECTS = createVocabulary({
  impact: ['Something goes off with a bang', 'explo|crash|smash|erupt|bang'],
  splash: ['Water splashes everywhere', 'splash|drench|soak'],
  mess: ['Pink cream splatters everything', 'splat|mess\\b|frosting'],
  smoke: ['Smoke billows', 'smok|burn'],
  rain: ['Rain pours down', 'rain(?:s|y|ing)?\\b'],
  snow: ['Snow is falling', 'snow|winter'],
  confetti: ['Confetti fills the air', 'confetti|celebrat'],
  hearts: ['Hearts drift upwards', 'romantic|kiss'],
  music: ['Musical notes swirl', 'music|sing(?:s|ing)\\b'],
  sparkles: ['Everything sparkles', 'sparkl|magic|glitter'],
  speed: ['Speed lines streak past', 'speed|sprint|chas(?:e|ing)'],
  rays: ['Golden rays shine', 'glow|gleam'],
  night: ['It is dark', 'dark(?:ness)?\\b|midnight'],
});

export const OUTFITS = createVocabulary({
  detective: ['a trench coat and a fedora', 'trench|fedora|detective'],
  superhero: ['a superhero suit with a cape', 'hero|cape\\b'],
  astronaut: ['a spacesuit with a clear helmet', 'space|astronaut'],
  pajamas: ['starry pajamas and a nightcap', 'p[ay]jama|nightgown'],
  explorer: ['a khaki shirt and a safari hat', 'khaki|safari|explorer|hiking'],
  wizard: ['a wizard robe and a pointed hat', 'wizard|robe\\b|cloak|witch'],
  pirate: ['a striped shirt and a pirate hat', 'pirate'],
  chef: ['chef whites and a tall hat', 'chef|apron'],
  royal: ['a royal mantle and a crown', 'crown|royal|princess|king\\b|queen'],
  party: ['a bright jacket and a party hat', 'party'],
  holiday: ['a summer shirt and a sun hat', 'summer|sun hat|swim|hawaiian'],
  school: ['a sailor-collar school uniform', 'school|uniform'],
  formal: ['an evening suit', 'suit\\b|tuxedo|gown'],
  office: ['a shirt and tie', 'tie\\b|blazer|office'],
  sports: ['a sports shirt and a cap', 'sport|jersey|tracksuit'],
  casual: ['everyday clothes'],
});
