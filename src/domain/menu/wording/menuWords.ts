/** The words of a menu's structure, folded as by `tokenizeText`. Drinks are in the dictionary. */
import { parseWordSet } from '../../dictionary/parseWordSet';

/** Words that title a section or a table's column. */
export const SECTION_WORDS = parseWordSet(`
  menu list selection selections specials featured cellar other drinks beverages cocktails
  wine wines reds whites beer beers ales lagers spirits local domestic domestics import imports
  imported international varietals blends aperitifs digestifs liqueurs flights shots rotating pouring currently
  craft crafts guest seasonal seasonals pours
  draft drafts draught tap taps taplist keg cans canned bottle bottles bottled glass glasses
  abv age bin name origin price producer region country size style type description expression
  carte boissons vins bieres pression verre bouteilles alcools spiritueux
  carta bebidas vinos cervezas copa copas aperitivos digestivos destilados
  lista bevande vini birre calice bicchiere aperitivi digestivi distillati mescita vinhos cervejas
  karte getranke getrankekarte weinkarte bierkarte weine offene flaschenweine biere fass
  fassbiere flaschen flaschenbiere spirituosen schnapse wijnen wijnkaart bieren bierkaart dranken
  viner drycker
`);

/** Words for what the journal has no category for: hot drinks, soft drinks and food. */
export const OFF_TOPIC_WORDS = parseWordSet(`
  coffee coffees espresso expresso americano cappuccino latte macchiato mocha cortado ristretto
  decaf tea teas chai matcha chamomile peppermint rooibos earl infusion infusions hot
  soft softs soda sodas juice juices water waters mineral minerals smoothie smoothies milkshake
  milkshakes shakes mixers lemonade tonic cola coca coke pepsi sprite fanta orangina schweppes
  lassi 7up pellegrino evian vittel badoit kombucha
  food kitchen breakfast brunch snacks bites nibbles appetizers starters mains plates sides
  desserts puddings salad salads soup soups sandwich sandwiches burger burgers cheeseburger pizza
  pizzas pasta risotto tapas tacos nachos wings fries chips olives nuts bread toast pretzel cheese
  cheeses charcuterie hummus eggs avocado chicken beef pork lamb steak bacon ham sausage fish tuna
  duck salmon crab lobster octopus mushroom mushrooms potatoes tomato garlic crispy sauce
  prawns shrimp calamari oysters mussels fried grilled cake cheesecake brownie pudding pancakes
  croissant sorbet gelato tiramisu affogato
  cafe cafes thes chaud chaudes fraiches jus eaux sirop limonade entrees plats planche planches
  fromage fromages jambon saucisson poulet frites salade salades tarte
  refresco refrescos infusiones zumo zumos agua aguas leche postres raciones entrantes ensalada
  ensaladas queso quesos jamon patatas croquetas tortilla sumo sumos refrigerantes petiscos
  picar compartir aceitunas anchoas boquerones calamares gambas pulpo carnes pescados pollo
  caffe caffetteria analcolici bibite acqua succo succhi spremuta aranciata antipasti primi secondi
  contorni dolci insalata formaggi salumi prosciutto bruschetta burrata tagliere
  kaffee milchkaffee tee schokolade heissgetranke warme alkoholfreie saft safte apfelsaft
  orangensaft apfelschorle wasser mineralwasser spezi speisen salat suppe kase schnitzel
  koffie thee frisdrank frisdranken appelsap borrelhapjes bitterballen kaas
`);

/** Words of the small print: charges, taxes, allergens and contact details. */
export const NOTICE_WORDS = parseWordSet(`
  corkage gratuity surcharge discretionary vat tax taxes prices allergies allergy allergens please
  responsibly availability wifi www instagram facebook untappd tel reservations privacy newsletter
  certificates
  prix tva abus allergenes iva precios suplemento alergenos coperto servizio prezzi allergeni
  mwst preise allergene btw prijzen
`);

/** Words that label a fact about a drink: "Grapes: Merlot". */
export const FIELD_WORDS = parseWordSet(`
  grape grapes variety varietal vintage alc alcohol vol ibu
  cepage cepages millesime uva uvas variedad vitigno vitigni uve uvaggio annata rebsorte jahrgang
`);

/** Words that join others, in the languages of `SECTION_WORDS`. */
export const CONNECTIVES = parseWordSet(`
  and by from in of on or our the with au de des du en et la le les nos notre
  al con da dei del della di el il las los por und van vom von
`);

/** Words that sentences need and names rarely have. */
export const SENTENCE_WORDS = parseWordSet(`
  a an and are as at but for from has is it its notes of on our that the this to we which with you
  your avec aux une con una che auf ein eine einem einer ist mit nach und een met
`);

/** Words of tasting notes. They identify one where capitals or lowercase do not. */
export const TASTING_WORDS = parseWordSet(`
  acidity aroma aromas aromatic balanced bodied body bold bright clean complex creamy crisp delicate
  dry earthy easy elegant finish flavor flavors flavour flavours floral fresh fruity full hint hints
  intense juicy light lingering long malty medium mellow minerality nose palate refreshing rich
  ripe round savory savoury silky smoky smooth spicy structured subtle sweet sweetness tannins tart
  toasted tropical velvety vibrant zesty
  apple apricot berries berry blackberry blackcurrant brioche caramel cassis cedar cherries cherry
  chocolate cinnamon citrus cocoa flowers fruit fruits grapefruit herbs honey leather lemon lime
  mango melon oak peach pear peat pepper pine pineapple plum raspberry smoke spice spices strawberry
  tobacco toffee vanilla violet
`);

export function countTokens(tokens: string[], words: ReadonlySet<string>): number {
  return tokens.filter((token) => words.has(token)).length;
}
