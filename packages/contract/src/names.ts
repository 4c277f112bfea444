// Display names stand on boards that children read. Each fault is a code, which the app translates.
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

/** Format characters, and the letters and symbols that are drawn as nothing. */
const INVISIBLE = /[\p{Cf}\u115f\u1160\u2800\u3164\uffa0\u{1d159}]/gu;
/** Vietnamese puts two accents on a letter, and Burmese three signs. More spill into the rows around. */
const STACKED_MARKS = /[\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff]{3}|[\p{Mn}\p{Me}]{4}/u;
/** A full stop alone is no link: J.Smith, J.De Vries and St.Anton are names. */
const LINK =
  /:\/\/|www\.|\w\.[a-z]{2,}\/|\w\.(com|net|org|info|biz|app|xyz|link|site|shop|online)\b|\w\w\.(io|gg|me|ly|tv|co|cc|ru|cn|de|at|ch|fr|it|uk|us|eu)\b/i;
/** The mark of the server's demo riders. */
const DEMO_MARK = /[([]\s*demo\s*[)\]]/i;
/** The library knows only English. */
const GERMAN_AND_FRENCH_OBSCENITIES =
  /arschloch|fotze|hurensohn|wichser|schlampe|schei(ss|ß)|\bfick(en|er)?\b|\bhitler|\bnazis?\b|putain|salope(s|rie)?\b|connard|connasse|encule|\b(merde|pute)\b/i;
/** These also begin real names, such as Annalena, Dickson, Fukuda and Semenov. They count with these endings only. */
const BEGINS_NAMES = /^(an+al|anus|ass|boob|cum|dick|fag|fuk|piss|porn|rape|semen|shit|turd|wank)$/i;
const OBSCENE_ENDING = /^(s|o|t?y|e[rd]|ing|head|hole|face|got|bag|shot|star|hub)?s?$/i;
/** Real names that the library would still refuse, without their accents. Dick is one only as a first name. */
const REAL_NAMES = [
  /^Dick(?=$| (?![Ff]ace|[Hh]ead|[Ss]uck)\p{Lu})/u,
  /\b(Abo|Abeed|Bich|Dildora|Focke|Fu K[aeu]\w*|Penistone?|Slutsk\w+)\b/g,
  // Endings of Indian and Thai names.
  /\b(A|Ak|Dar|Dik|Har|Ni|Parik|Rak)shit\b/g,
  /\b([A-Z][a-z]{2,}a|Am|Siri|Su|Uma)porn\b/g,
];

let matcher: RegExpMatcher | null = null;

function hasVisibleText(text: string): boolean {
  return /[^\p{M}\s]/u.test(text.replace(INVISIBLE, ''));
}

/** A name with nothing to see in it counts as none. */
export function visibleOrNull(name: string | null): string | null {
  return name !== null && hasVisibleText(name) ? name : null;
}

function isObscene(plainText: string): boolean {
  if (GERMAN_AND_FRENCH_OBSCENITIES.test(plainText)) return true;
  matcher ??= new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });
  return matcher.getAllMatches(plainText).some(({ startIndex, endIndex }) => {
    // The library reads digits as letters, but a bib number such as 717 is only a number.
    if (/^\d+$/.test(plainText.slice(startIndex, endIndex + 1))) return false;
    // A capital after a small letter begins the next word.
    const [restOfWord] = /^([A-Z]*$|[A-Z]{2,}|[a-z]*)/.exec(plainText.slice(endIndex + 1)) ?? [''];
    return !BEGINS_NAMES.test(plainText.slice(startIndex, endIndex + 1)) || OBSCENE_ENDING.test(restOfWord);
  });
}

export type NameFault = 'nameInvisible' | 'nameStackedMarks' | 'nameLink' | 'nameReserved' | 'nameObscene';

/** Why a name may not stand on the boards, or null. */
export function displayNameFault(name: string): NameFault | null {
  if (!hasVisibleText(name)) return 'nameInvisible';
  const visible = name.replace(INVISIBLE, '');
  if (STACKED_MARKS.test(visible.normalize('NFD'))) return 'nameStackedMarks';
  // Without the accents and wide letters that would disguise a word.
  const plainText = visible.normalize('NFKD').replace(/\p{M}/gu, '');
  if (LINK.test(plainText)) return 'nameLink';
  if (DEMO_MARK.test(plainText)) return 'nameReserved';
  const withoutRealNames = REAL_NAMES.reduce((text, realName) => text.replace(realName, ''), plainText);
  return isObscene(withoutRealNames) ? 'nameObscene' : null;
}
