// All entries are singular, in lower case and without accents or punctuation.

const createSet = (list) => new Set(list.split(/,\s*/));

/** Each line of `table` is "name: other name, other name". */
const createAliases = (table) =>
  new Map(
    table
      .trim()
      .split('\n')
      .map((line) => line.trim().split(': '))
      .flatMap(([name, aliases]) => aliases.split(', ').map((alias) => [alias, name])),
  );

/** Spellings and regional words, replaced wherever they stand in a name. */
export const WORD_ALIASES = createAliases(`
  aubergine: eggplant, brinjal
  beetroot: beet
  chilli: chili, chile, chilly, chily
  coriander: cilantro
  courgette: zucchini
  filo: phyllo
  gelatine: gelatin
  hazelnut: hazlenut
  pitta: pita
  prawn: shrimp
  rocket: arugula
  shallot: challot, eschalot
  sour: soured
  swede: rutabaga
  wholemeal: wholewheat, wholegrain
  yoghurt: yogurt, yoghourt
`);

/** Whole names that mean the same ingredient. */
export const NAME_ALIASES = createAliases(`
  aubergine: egg plant
  bay leaf: bay
  beef mince: minced beef, ground beef, minced steak
  bell pepper: capsicum, sweet pepper, mixed pepper
  bicarbonate of soda: baking soda, bicarb, sodium bicarbonate
  breadcrumb: bread crumb
  broad bean: fava bean
  butter bean: lima bean
  caster sugar: superfine sugar, castor sugar
  chicken mince: minced chicken, ground chicken
  chickpea: chick pea, garbanzo, garbanzo bean
  chilli: chilli pepper
  chilli flake: red pepper flake, red chilli flake
  cocoa: cocoa powder
  cornflour: corn flour, cornstarch, corn starch
  double cream: heavy cream, heavy whipping cream
  garlic: garlic clove, clove garlic, clove of garlic, minced garlic
  ginger: ginger root, root ginger, minced ginger
  green bean: string bean, french bean
  green pepper: green bell pepper
  icing sugar: powdered sugar, confectioner sugar
  ketchup: tomato ketchup, catsup
  lamb mince: minced lamb, ground lamb
  mangetout: snow pea
  mayonnaise: mayo
  oat: porridge oat, rolled oat, oatmeal
  pak choi: bok choy, bok choi, pak choy
  parmesan cheese: parmigiano reggiano, parmigiano
  pepper: black pepper, ground pepper, ground black pepper, cracked black pepper
  plain flour: all purpose flour, white flour
  pork mince: minced pork, ground pork
  rapeseed oil: canola oil
  red pepper: red bell pepper, sweet red pepper
  self raising flour: self rising flour
  single cream: light cream
  spring onion: scallion, green onion, salad onion
  sweetcorn: sweet corn, corn, corn kernel
  tomato puree: tomato paste
  treacle: molass, black treacle
  turkey mince: minced turkey, ground turkey
  yellow pepper: yellow bell pepper
`);

/** Words for size, state or preparation, which do not change what to buy. */
export const NEUTRAL_WORDS = createSet(`baby, beaten, boiling, boneless, chilled, chopped, coarsely,
  cold, cooked, crumbled, crushed, cubed, diced, extra, finely, free, fresh, freshly, frozen, grated,
  large, lean, lukewarm, medium, melted, organic, peeled, pitted, range, raw, ripe, roughly, salted,
  shelled, shredded, skinless, sliced, small, softened, stoned, thinly, toasted, unsalted,
  unsweetened, unwaxed, virgin, warm`);

/** First words that name a variety of the rest: "caster sugar" is sugar, "peanut butter" is not. */
export const VARIETY_WORDS =
  createSet(`black, brown, canned, caster, coarse, dark, demerara, double,
  dried, dry, fat, fine, flaked, flat, full, golden, granulated, green, ground, hot, kosher, leaf,
  light, low, mature, mild, muscovado, natural, plain, raising, red, roasted, sea, self, semi,
  single, skim, skimmed, smoked, soft, strong, sweet, table, tinned, whipping, white, whole,
  wholemeal, yellow`);

/** Last words that name the ingredient whatever precedes them: "oyster mushroom". */
export const FAMILY_WORDS = createSet(`apple, bacon, bread, cabbage, cheese, chilli, ham, lentil,
  lettuce, mushroom, mustard, noodle, oil, olive, onion, pasta, potato, prawn, rice, sausage,
  squash, stock, tofu, tomato, tortilla, vinegar, yeast, yoghurt`);

/** Last words for a cut or a piece: "chicken thigh" is chicken, "chicken stock" is not. */
export const PIECE_WORDS = createSet(`ball, belly, breast, brisket, bulb, chop, chunk, cube, cutlet,
  drumstick, filet, fillet, flank, floret, lardon, leaf, leg, loin, nut, piece, rasher, rib, shank,
  sheet, shin, shoulder, slice, spear, sprig, stalk, steak, stick, tenderloin, thigh, wedge, wing`);

/** Names that the rules above would wrongly reduce to a shorter name. */
export const IRREDUCIBLE_NAMES = createSet(`banana leaf, bay leaf, black pudding, cauliflower rice,
  coconut oil, cottage cheese, cream cheese, curry leaf, fish stick, grape leaf, green bean,
  ground coriander, ground ginger, hot chocolate, hot dog, hot sauce, ice cube, lime leaf, pine nut,
  sea bass, sesame oil, sesame seed oil, spring onion, sun dried tomato, sweet potato, truffle oil,
  vine leaf`);

/** Names with a more general name that none of their words gives. */
export const GENERAL_NAMES = createAliases(`
  bell pepper: red pepper, green pepper, yellow pepper, orange pepper
  pasta: spaghetti, penne, penne rigate, macaroni, linguine, fettuccine, tagliatelle, rigatoni, fusilli, farfalle
`);

/** Cheeses that are named with or without the word "cheese". */
export const CHEESE_NAMES = createSet(`brie, cheddar, emmental, feta, gorgonzola, gouda, gruyere,
  halloumi, manchego, mascarpone, mozzarella, paneer, parmesan, pecorino, ricotta, stilton`);

/** What a cook can make from an ingredient, but cannot turn back into it. */
export const SOURCE_NAMES = createAliases(`
  beef: beef mince
  chicken: chicken mince
  egg: egg yolk, egg white, egg wash
  lamb: lamb mince
  lemon: lemon juice, lemon zest
  lime: lime juice, lime zest
  orange: orange zest
  pork: pork mince
  turkey: turkey mince
`);
