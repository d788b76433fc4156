import { splitList } from './split-list.js';
import { stemWord } from './words.js';

const FUNCTION_WORDS = splitList`about, above, across, after, again, against, all, almost, along,
  also, although, always, am, among, and, another, any, anybody, anyone, anything, are, around, as,
  at, away, back, be, because, become, been, before, behind, being, between, both, but, by, can,
  cannot, cant, could, did, do, does, doing, done, down, during, each, either, else, enough, even,
  ever, every, everybody, everyone, everything, few, for, from, had, has, have, having, he, here,
  hers, herself, him, himself, how, however, i, if, im, in, inside, instead, into, is, it, its,
  itself, just, least, let, many, may, might, more, most, much, must, myself, now, of, off, often,
  on, once, one, only, onto, or, other, out, over, own, per, quite, rather, same, she, should,
  since, so, some, somebody, somehow, someone, something, somewhere, still, such, than, that, them,
  themselves, then, there, these, they, this, those, though, three, through, to, together, too,
  toward, two, under, until, up, upon, very, was, we, were, what, whatever, when, where, whether,
  which, while, who, whole, whom, whose, why, will, with, within, would, yet, yourself`;

/** Words that frame a request without describing the film. */
const REQUEST_WORDS = splitList`absolutely, actually, amazing, awesome, based, best, better, big,
  bit, came, character, cinema, come, completely, crave, day, decent, end, evening, extremely,
  fancy, feature, feel, film, find, flick, full, genre, genuinely, get, give, go, goes, gone, good,
  got, great, happen, hello, hey, hi, ideally, incredibly, involve, keep, kind, kinda, know, leave,
  like, little, loads, long, look, lot, made, make, maybe, mood, movie, need, nice, ok, okay,
  people, perfect, perhaps, person, pick, picture, place, please, plenty, plot, prefer, preferably,
  proper, properly, pure, put, really, recommend, right, say, scene, see, seem, set, show, slightly,
  sort, start, story, stuff, style, suggest, super, take, tale, tell, thanks, theme, thing, time,
  today, tonight, totally, truly, try, turn, type, utterly, vibe, wanna, want, watch, way, well`;

const STOP_STEMS = new Set([...FUNCTION_WORDS, ...REQUEST_WORDS].map(stemWord));

export function isStopWord(stem: string): boolean {
  return stem.length < 2 || STOP_STEMS.has(stem);
}
