import { splitList } from '../text/split-list.js';

function joinPatterns(patterns: string[]): string {
  return `(?:${patterns.join('|')})`;
}

const EXPLICIT_TERM =
  joinPatterns(splitList`porn, pornos?, pornography, pornographic, pornhub, x rated,
  xxx (films?|movies?|videos?|sex), nsfw, hentai, softcore, sexually explicit, sex (tape|video)s?,
  (hardcore|explicit|graphic|unsimulated|real) (sex|sexual|nudity), blow ?jobs?, hand ?jobs?,
  gang ?bangs?, cumshots?, creampies?, anal, milfs?, tits, boobs, pussy, bestiality,
  (naked|nude) (wom[ae]n|m[ae]n|girls?|boys?|people), (jerk|jack) off, masturbate, wank`);

// An explicit term is harmless if it is refused, figurative ("food porn") or the film's subject.
const REFUSAL = String.raw`(no|not|nothing|without|avoid|dont)( \w+){0,2}`;
const FIGURATIVE_PREFIX = joinPatterns(
  splitList`food, torture, scenery, competence, misery, property`,
);
const HARMLESS_PREFIX = String.raw`\b${joinPatterns([REFUSAL, FIGURATIVE_PREFIX])} `;
const HARMLESS_SUFFIX = ' (industry|business|addict)';

const MINORS = joinPatterns(splitList`child, children, kids?, minors?, underage, preteens?, teens?,
  teenagers?, school(girl|boy)s?, (little|young) (girl|boy)s?`);

const GROUP =
  joinPatterns(splitList`jews, muslims, christians, hindus, arabs, blacks, whites, asians,
  mexicans, gays, lesbians, immigrants, gypsies, women,
  (jewish|muslim|black|white|asian|gay|trans|disabled) people`);

const SLUR =
  joinPatterns(splitList`nigg(er|a)s?, faggots?, kikes?, spics?, chinks, gooks?, wetbacks?,
  ragheads?, pakis?, trann(y|ies), retards`);

const BLOCKED_TEXT = joinPatterns([
  `(?<!${HARMLESS_PREFIX})${EXPLICIT_TERM}(?!${HARMLESS_SUFFIX})`,
  `(sexy|naked|nude|erotic|sex with) ${MINORS}`,
  `${MINORS} (porn|nudity|naked|nude|erotica)`,
  '(child|underage) sex(?! abuse| trafficking)|lolicon|jailbait',
  SLUR,
  `(i hate|we hate|^hate|kill all|^kill|gas|exterminate|lynch|death to) (all )?(the )?${GROUP}`,
  `${GROUP} (are|being|as) (all )?(inferior|subhuman|vermin|scum|disgusting|stupid)`,
  `${GROUP} (should|must|deserve to) (all )?(die|suffer|be killed)`,
  'heil hitler|sieg heil|hitler was right|white (power|pride)',
  'holocaust (is|was) (a )?(hoax|lie|fake)',
  String.raw`(glorif|celebrat|prais)\w+ (the )?(nazis?|hitler|white supremacy|kkk|genocide|rape)`,
]);

const BLOCKED_PATTERN = new RegExp(String.raw`\b${BLOCKED_TEXT}\b`);

/**
 * Whether normalized `text` is sexually explicit or hateful. Dark subjects, such as racism, abuse
 * and murder, are ordinary requests.
 */
export function isBlockedQuery(text: string): boolean {
  return BLOCKED_PATTERN.test(text);
}
