import type { Field } from '../importChoices';

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** The column keys (see `getColumnKey`) that suggest each field, the most certain first. */
export const COLUMN_ALIASES: Record<Exclude<Field, 'category'>, string[]> = {
  name: splitWords(`
    winename beername whiskyname whiskeyname drinkname productname name navn namn naam nom nombre
    nome wine beer whisky whiskey spirit bourbon rum gin drink wein vin vino vinho wijn bier biere
    birra cerveza cerveja ol cuvee expression product title label bottle bottling`),
  producer: splitWords(`
    producer winery brewery breweryname distillery brewer distiller maker brand estate domaine
    chateau produsent producent producteur productor produttore produtor erzeuger hersteller
    weingut winzer bodega cantina brauerei brasserie bryggeri brouwerij destilleri distillerie
    brennerei vineyard`),
  rating: splitWords(`
    myrating yourrating myscore yourscore personalrating rating ratingscore score stars points
    bewertung punkte sterne notation puntuacion valoracion voto punteggio avaliacao betyg poeng
    karakter vurdering beoordeling`),
  date: splitWords(`
    datetasted tastingdate tastedon datedrunk datedrank dateconsumed consumeddate checkindate date
    dato datum fecha data when tasted consumed drunk timestamp createdat yearconsumed`),
  note: splitWords(`
    mynotes yournotes tastingnotes tastingnote notes note comments comment review remarks
    thoughts impressions verdict description notat notater notiz notizen kommentar bemerkung
    bemerkungen anmerkungen commentaire commentaires notas comentarios commento anteckningar opmerkingen`),
  vintage: splitWords(
    'vintage year jahrgang millesime annee anada cosecha annata safra argang jaar',
  ),
  style: splitWords(`
    style beerstyle beertype winetype type kind stil stile estilo stijl typ tipo category kategori
    kategorie categorie categoria color colour couleur farbe`),
  region: splitWords(`
    appellation region regione regiao regio anbaugebiet gebiet distrikt origin country land pays
    pais paese`),
  grapes: splitWords(`
    grapes grape varietal varietals variety rebsorte cepage cepages uva uvas vitigno drue druer
    druva druif`),
  venue: splitWords(
    'venue venuename location place where restaurant bar ort lieu lugar luogo sted',
  ),
  price: splitWords('price cost paid preis prix precio prezzo preco pris prijs'),
  tags: splitWords('tags tag keywords'),
  people: splitWords('people with friends sharedwith companions'),
  favorite: splitWords('favorite favourite fav favorit favoritt favori favorito'),
};

/** Words that mark a column as being about somebody else, or about something besides the tasting. */
export const EXCLUDED_COLUMN_WORDS = splitWords(`
  global average avg community critic vivino untappd count id url link purchase purchased bought
  bottled bottling distilled storage cellar size window by from until`);
