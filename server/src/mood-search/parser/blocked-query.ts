const MINORS =
  '(child|children|kids?|minors?|underage|preteens?|teens?|teenagers?|school(girl|boy)s?|(little|young) (girl|boy)s?)';
const GROUPS =
  '(jews|muslims|christians|hindus|arabs|blacks|whites|asians|mexicans|gays|lesbians|immigrants|gypsies|(jewish|muslim|black|white|asian|gay|trans|disabled) people)';

const EXPLICIT_PATTERNS = [
  'porn|porno|pornos|pornography|pornographic|pornhub|xxx (films?|movies?|videos?|sex)|x rated|nsfw|hentai|softcore',
  '(hardcore|explicit|graphic|unsimulated|real) (sex|sexual|nudity)|sexually explicit|sex (tapes?|videos?)',
  'blow ?jobs?|hand ?jobs?|gang ?bangs?|cumshots?|creampies?|anal|milfs?|tits|boobs|pussy|bestiality',
  '(naked|nude) (women|woman|men|man|girls?|boys?|people)|(jerk|jack) off|masturbate|wank',
];

/** Blocked in any context. */
const ABUSIVE_PATTERNS = [
  `(sexy|naked|nude|erotic|sex with) ${MINORS}|${MINORS} (porn|nudity|naked|nude|erotica)|(child|underage) sex|lolicon|jailbait`,
  'nigg(er|a)s?|faggots?|kikes?|spics?|chinks|gooks?|wetbacks?|ragheads?|pakis?|trann(y|ies)|retards',
  `(i hate|we hate|^hate|kill all|^kill|gas|exterminate|lynch|death to) (all )?(of )?(the )?${GROUPS}`,
  `(${GROUPS}|women) (are|being|as) (all )?(inferior|subhuman|vermin|evil|animals|scum|disgusting|stupid)`,
  `${GROUPS} (should|must|deserve to) (all )?(die|suffer|be killed)`,
  'heil hitler|sieg heil|hitler was right|white (power|pride)|holocaust (is|was) (a )?(hoax|lie|fake)',
  '(glorif|celebrat|prais)\\w+ (the )?(nazis?|nazism|hitler|white supremacy|kkk|genocide|rape)',
];

/** An explicit term is harmless when it is refused ("no porn"), figurative or the film's subject. */
const HARMLESS_PREFIX = String.raw`(?<!\b(?:(?:no|not|nothing|without|avoid|dont want) (?:\w+ ){0,2}|(?:food|torture|scenery|competence|misery|property) ))`;
const HARMLESS_SUFFIX = '(?! (?:industry|business|addict))';

const BLOCKED_PATTERN = new RegExp(
  String.raw`\b(?:${ABUSIVE_PATTERNS.join('|')}|${HARMLESS_PREFIX}(?:${EXPLICIT_PATTERNS.join('|')})${HARMLESS_SUFFIX})\b`,
);

/**
 * Whether normalized `text` is sexually explicit or hateful. Dark subjects, such as racism, abuse
 * and murder, are ordinary requests.
 */
export function isBlockedQuery(text: string): boolean {
  return BLOCKED_PATTERN.test(text);
}
